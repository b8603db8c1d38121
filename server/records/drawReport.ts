import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONT_FILES, printable } from './printable';
import type { ReportContent, ReportRow } from './reportContent';

const MARGIN = 50;
const FOOTER_HEIGHT = 24;
const GAP = 14;
const LABEL_WIDTH = 135;
const LOGO: [number, number] = [150, 60];
const PHOTO_HEIGHT = 182;
const INK = { text: '#000000', muted: '#636363', green: '#06730b' };
const RULE = '#d4d4d8';

const STYLES = {
  business: { font: 'bold', size: 14, color: INK.text },
  title: { font: 'bold', size: 22, color: INK.text },
  heading: { font: 'bold', size: 12.5, color: INK.green },
  body: { font: 'regular', size: 10.5, color: INK.text },
  label: { font: 'regular', size: 10.5, color: INK.muted },
  small: { font: 'regular', size: 8.5, color: INK.muted },
};
type Style = keyof typeof STYLES;

const MISSING_CHARACTERS =
  'Some characters are not in the font of this report. Each is printed as its Unicode number, in square brackets.';

/** Lays a report out from top to bottom, starting a page when the next part would not fit. */
class ReportPages {
  readonly doc: PDFKit.PDFDocument;
  private readonly width: number;
  private lacksCharacters = false;

  constructor(private readonly content: ReportContent) {
    this.doc = new PDFDocument({
      size: 'A4',
      margins: {
        top: MARGIN,
        left: MARGIN,
        right: MARGIN,
        bottom: MARGIN + FOOTER_HEIGHT,
      },
      bufferPages: true,
      lang: 'en',
      info: { Title: content.title, Author: content.business.name },
    });
    for (const [name, file] of Object.entries(FONT_FILES))
      this.doc.registerFont(name, file);
    this.width = this.doc.page.width - 2 * MARGIN;
  }

  /** Sets the style, and gives the text to print in it. */
  private styled(style: Style, typed: string): string {
    const { font, size, color } = STYLES[style];
    this.doc.font(font).fontSize(size).fillColor(color);
    const { text, complete } = printable(typed);
    this.lacksCharacters ||= !complete;
    return text;
  }

  private paragraph(style: Style, text: string): void {
    this.doc.text(this.styled(style, text), MARGIN, this.doc.y, {
      width: this.width,
    });
  }

  private makeRoom(height: number): void {
    if (this.doc.y + height > this.doc.page.maxY()) this.doc.addPage();
  }

  private rule(color: string, thickness: number): void {
    const { doc } = this;
    doc
      .moveTo(MARGIN, doc.y)
      .lineTo(MARGIN + this.width, doc.y)
      .lineWidth(thickness)
      .stroke(color);
  }

  letterhead(logo: Buffer | null): void {
    const { doc } = this;
    const { business, title, subtitle } = this.content;
    if (logo) doc.image(logo, MARGIN, MARGIN, { fit: LOGO, valign: 'center' });
    const left = MARGIN + (logo ? LOGO[0] + GAP : 0);
    const box = {
      width: MARGIN + this.width - left,
      align: logo ? 'right' : 'left',
    } as const;
    doc.text(this.styled('business', business.name), left, MARGIN, box);
    for (const line of business.lines)
      doc.text(this.styled('label', line), left, doc.y, box);
    doc.y = Math.max(doc.y, logo ? MARGIN + LOGO[1] : 0) + GAP;
    this.rule(INK.green, 1.5);
    doc.y += GAP;
    this.paragraph('title', title);
    if (subtitle) this.paragraph('label', subtitle);
  }

  /** A heading stays on one page with the first `keepWith` points below it. */
  heading(text: string, keepWith = 50): void {
    this.doc.y += GAP + 4;
    this.makeRoom(keepWith + 26);
    this.paragraph('heading', text);
    this.doc.y += 4;
  }

  row([label, value]: ReportRow): void {
    const { doc } = this;
    const width = this.width - LABEL_WIDTH;
    const height = doc.heightOfString(this.styled('body', value), { width });
    // A long text may run over onto the next page, and a short one stays whole.
    this.makeRoom(Math.min(height, 60) + 20);
    this.rule(RULE, 0.5);
    const { page } = doc;
    const top = doc.y + 5;
    doc.text(this.styled('label', label), MARGIN, top, {
      width: LABEL_WIDTH - GAP,
    });
    const labelEnd = doc.y;
    doc.text(this.styled('body', value), MARGIN + LABEL_WIDTH, top, { width });
    doc.y = Math.max(doc.y, doc.page === page ? labelEnd : 0) + 5;
  }

  photos(photos: (Buffer | null)[]): void {
    const { doc } = this;
    const width = (this.width - GAP) / 2;
    const rowHeight = PHOTO_HEIGHT + 28;
    this.heading('Photos', rowHeight);
    let top = doc.y;
    photos.forEach((photo, index) => {
      if (index % 2 === 0) {
        this.makeRoom(rowHeight);
        top = doc.y + 2;
      }
      const left = MARGIN + (index % 2) * (width + GAP);
      doc.rect(left, top, width, PHOTO_HEIGHT).fill('#f4f4f5');
      if (photo) {
        doc.image(photo, left, top, {
          fit: [width, PHOTO_HEIGHT],
          align: 'center',
          valign: 'center',
        });
      }
      const caption = `Photo ${index + 1}${photo ? '' : ' could not be read.'}`;
      doc.text(this.styled('small', caption), left, top + PHOTO_HEIGHT + 3);
      doc.y += 8;
    });
  }

  /** Follows the text, so that it is read before the photos. */
  noteMissingCharacters(): void {
    if (!this.lacksCharacters) return;
    this.doc.y += GAP;
    this.paragraph('small', MISSING_CHARACTERS);
  }

  footers(): void {
    const { doc, width } = this;
    const { count } = doc.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      doc.switchToPage(page);
      // pdfkit would answer text in the bottom margin with a new page.
      doc.page.margins.bottom = 0;
      const top = doc.page.height - MARGIN;
      const reference = this.styled('small', this.content.reference);
      doc.text(reference, MARGIN, top, { width });
      doc.text(`Page ${page + 1} of ${count}`, MARGIN, top, {
        width,
        align: 'right',
      });
    }
  }
}

/** The pictures are JPEGs, and null stands for one that could not be read. The text is laid out while the photos are scaled. */
export async function drawReport(
  content: ReportContent,
  logo: Buffer | null,
  photos: Promise<Buffer | null>[],
): Promise<Buffer> {
  const pages = new ReportPages(content);
  pages.letterhead(logo);
  for (const { title, rows } of content.sections) {
    pages.heading(title);
    for (const row of rows) pages.row(row);
  }
  pages.noteMissingCharacters();
  if (photos.length > 0) pages.photos(await Promise.all(photos));
  pages.footers();
  pages.doc.end();
  return buffer(pages.doc);
}
