/** Every size and count that the product refuses to exceed. */
export const LIMITS = {
  passwordMin: 8,
  passwordMax: 128,
  emailChars: 254,
  nameChars: 100,
  licenceChars: 60,
  addressChars: 300,
  notesChars: 2000,
  detailChars: 200,
  clientChars: 200,
  treatmentChars: 1000,
  alsoFound: 10,
  messageChars: 1000,
  reasonChars: 500,
  titleChars: 150,
  summaryChars: 400,
  articleChars: 20_000,
  attachmentsPerJob: 10,
  fileBytes: 10 * 1024 * 1024,
  propertiesPerUser: 20,
  preferredDates: 5,
  openRequestsPerUser: 50,
  requestsPerDay: 100,
  serviceRadiusMinKm: 5,
  serviceRadiusMaxKm: 200,
  searchRadiusMaxKm: 200,
  pageDefault: 50,
  pageMax: 200,
  inviteCodeChars: 6,
  inviteDays: 7,
  resetMinutes: 30,
  sessionIdleDays: 90,
} as const;

export const FREE_PLAN = { inspectors: 2, publishedPerMonth: 20 } as const;

export const ACCEPTED_MIMES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'application/pdf',
] as const;
