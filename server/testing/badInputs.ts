import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import type { Call } from './sampleCalls';

const SEED = 20270315;
const GENERATED_PER_ROUTE = 20;

export const BAD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e😀',
    "'; drop table users; --",
    '%',
    '../../x',
    'x'.repeat(5000),
  ],
  ...[
    '__proto__',
    'constructor',
    '-0',
    '-1',
    '0.5',
    '1e-320',
    '1e999',
    '2147483648',
    '9'.repeat(30),
    'NaN',
    '90',
    '-180',
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '9999-12-31T23:59:59-23:59',
    '0000-01-01T00:00:00+23:59',
  ],
];

/** As JSON text, since some cannot be made any other way. */
export const BAD_JSON = [
  ...BAD_TEXT.map(text => JSON.stringify(text)),
  ...[
    'null',
    'true',
    '0',
    '-0',
    '-1',
    '90',
    '1e-320',
    '1e999',
    '2147483648',
    '9'.repeat(30),
  ],
  ...['[]', '[null]', '{}', '{"\\u0000":"x"}', '{"toString":1,"length":1e9}'],
  '['.repeat(20_000) + ']'.repeat(20_000),
  '{"a":'.repeat(20_000) + '1' + '}'.repeat(20_000),
];

const KEY_PARTS = [
  '\0',
  '',
  '2027-03-15',
  '2027-03-15T02:00:00.000Z',
  '7b0c1f0e-58c4-4a53-9d2e-0f6a3c1d9e11',
  1,
  0.5,
  -1e300,
  2 ** 53,
  null,
];
const forgedCursor = fc
  .array(fc.constantFrom(...KEY_PARTS), { maxLength: 5 })
  .map(key => Buffer.from(JSON.stringify(key)).toString('base64url'));

const generate = <Value>(
  arbitrary: fc.Arbitrary<Value>,
  numRuns = GENERATED_PER_ROUTE,
) => fc.sample(arbitrary, { seed: SEED, numRuns });

export interface Attempt {
  what: string;
  call?: Call;
  raw?: InjectOptions;
}

const HOLE = '<hole>';
const asJson = (payload: string): InjectOptions => ({
  payload,
  headers: { 'content-type': 'application/json' },
});

/** The value with each of its parts in turn, and itself, replaced by a hole. */
function withHoles(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [HOLE];
  const inner = Object.entries(value).flatMap(([key, part]) =>
    withHoles(part).map(holed =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: holed }),
    ),
  );
  return [HOLE, ...inner];
}

export function badBodies(body: unknown): Attempt[] {
  const templates = withHoles(body).map(holed => JSON.stringify(holed));
  const pairs = [
    ...templates.flatMap(template =>
      BAD_JSON.map(bad => [template, bad] as const),
    ),
    ...generate(
      fc.tuple(
        fc.constantFrom(...templates),
        fc.json({ stringUnit: 'binary' }),
      ),
    ),
    [JSON.stringify(HOLE), JSON.stringify(body ?? {}).slice(0, -1)] as const,
  ];
  return pairs.map(([template, bad]) => ({
    what: `${bad.slice(0, 40)} in ${template}`,
    raw: asJson(template.replace(JSON.stringify(HOLE), () => bad)),
  }));
}

const percentEncoded = (text: string): string =>
  Buffer.from(text).toString('hex').replace(/../g, '%$&');

export function badAddresses(call: Call): Attempt[] {
  const texts = [
    ...BAD_TEXT,
    ...generate(
      fc.oneof(fc.string({ unit: 'binary' }), fc.double().map(String)),
    ),
  ];
  const inPath = Object.keys(call.params ?? {}).flatMap(name =>
    [...texts.map(percentEncoded), '%E0%A4'].map(bad => ({
      what: `${name}=${bad.slice(0, 40)}`,
      call: { ...call, params: { ...call.params, [name]: bad } },
    })),
  );
  const inQuery = Object.keys(call.query ?? {}).flatMap(name =>
    [
      ...texts,
      ['1', '2'],
      ...(name === 'cursor' ? generate(forgedCursor, 200) : []),
    ].map(bad => ({
      what: `${name}=${String(bad).slice(0, 80)}`,
      raw: { query: { ...call.query, [name]: bad } },
    })),
  );
  return [...inPath, ...inQuery];
}

export function badUploads(file: Buffer): Attempt[] {
  const part = (disposition: string, bytes = file) =>
    Buffer.concat([
      Buffer.from(
        `--B\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
      ),
      bytes,
      Buffer.from('\r\n'),
    ]);
  const form = (...parts: Buffer[]) =>
    Buffer.concat([...parts, Buffer.from('--B--\r\n')]);
  const named = 'name="file"; filename="a.jpg"';
  const whole = form(part(named));
  const forms: [string, Buffer, string?][] = [
    ['no boundary', whole, 'multipart/form-data'],
    ['another boundary', whole, 'multipart/form-data; boundary=C'],
    ['a bare image', file, 'image/jpeg'],
    ['no parts', form()],
    ['two files', form(part(named), part(named))],
    ['an empty file', form(part(named, Buffer.alloc(0)))],
    ['a field for a file', form(part('name="file"'))],
    ['a poisoned field name', form(part('name="__proto__"; filename="a.jpg"'))],
    ['a nameless part', form(part('filename="a.jpg"'))],
    [
      'a hostile file name',
      form(part(`name="file"; filename="../%00\0%ud800${'x'.repeat(3000)}"`)),
    ],
    ...generate(fc.integer({ min: 1, max: whole.length - 5 })).map(
      (at): [string, Buffer] => [`a form cut at ${at}`, whole.subarray(0, at)],
    ),
    ...generate(fc.nat(file.length - 1)).map((at): [string, Buffer] => [
      `an image spoilt at ${at}`,
      form(
        part(
          named,
          Buffer.from(file).fill(0xff, at, Math.min(at + 4, file.length)),
        ),
      ),
    ]),
  ];
  return forms.map(
    ([what, payload, type = 'multipart/form-data; boundary=B']) => ({
      what,
      raw: { payload, headers: { 'content-type': type } },
    }),
  );
}
