import sharp from 'sharp';

/** A JPEG drawn to look like timber with mud trails, in the shape that a file chooser takes. */
export async function photoFile(
  name = 'photo.jpg',
  width = 1200,
  height = 900,
) {
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="none">
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.004 0.16" numOctaves="2" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 .25  0 0 0 0 .14  0 0 0 0 .05  0 0 0 1.3 -.3"/></filter>
    <rect width="400" height="300" fill="#c79a62"/><rect width="400" height="300" filter="url(#grain)"/>
    <path d="M${90 + (seed % 7) * 30} 300q30-60-5-110t20-100t-10-90m10 150q50-20 70-70" fill="none" stroke="#4a3320" stroke-width="11" stroke-linecap="round"/>
  </svg>`;
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(drawing)).jpeg().toBuffer(),
  };
}
