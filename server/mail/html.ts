import escapeHtml from 'escape-html';

/** Markup that `html` has made safe. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = string | Html | Html[];

const markupOf = (part: Part): string =>
  typeof part === 'string'
    ? escapeHtml(part)
    : [part]
        .flat()
        .map(each => each.markup)
        .join('');

/** A template in which every string stays text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: strings }, ...parts.map(markupOf)));

/** The app's light theme, as inline styles, which is all that mail programs keep. */
export const STYLES = {
  heading: 'margin:0 0 16px;font-size:20px;font-weight:600',
  card: 'margin:0 0 8px;padding:16px;border-radius:16px;background:#ebebeb',
  title: 'margin:0;font-size:16px;font-weight:600',
  body: 'margin:4px 0 12px',
  button:
    'display:inline-block;padding:14px 24px;border:0;border-radius:24px;background:#08820e;color:#ffffff;font:inherit;font-weight:600;text-decoration:none',
  caption: 'margin:20px 0 0;font-size:12px;color:#636363',
  link: 'color:#06730b',
};

/** A mail or a page under the wordmark. It loads nothing from anywhere. */
// prettier-ignore
export const htmlDocument = (title: string, content: Html): string =>
  html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title></head>
<body style="margin:0;background:#ffffff;color:#000000">
<div style="max-width:480px;margin:0 auto;padding:20px 12px;font:14px/1.5 Poppins,Helvetica,Arial,sans-serif;overflow-wrap:anywhere">
<p style="margin:0 0 20px;font-size:20px;font-weight:700">PestWatch</p>
${content}
</div>
</body>
</html>`.markup;
