import { appendToGroup, getQuantile } from '../../collections';
import type { PageText, TextLine, TextSpan } from '../../pdf/text/types';
import type { BodyStyle, FontFace } from './bodyStyle';
import type { Font } from './types';

/** Multiples of the body's size. An OCR size is rounded to 1, `ocrLarge` or `ocrHuge`. */
const SIZE_RATIOS = { larger: 1.05, large: 1.15, ocrLarge: 1.3, ocrHuge: 2 };
/** In simulated small capitals, the initials are up to this much larger than the other letters. */
const MAX_INITIAL_SIZE_RATIO = 1.45;
/** An OCR page shows its own text size if it has a few lines of this length. */
const OCR_SCALE = { minLineLength: 30, minLineCount: 4, quantile: 0.75 };
const MAX_LOOKUP_COUNT = 30;

/** Two letters, or one of a script without case, unless they are a roman numeral. */
const WORD = /^(?![IVX]+\.?$).*?(?:\p{L}{2}|\p{Lo})/u;

/** Describes the fonts of one document relative to its body. */
export class FontTable {
  private readonly body: BodyStyle;
  private readonly fontsByKey = new Map<string, Font>();
  /** Comparing members is several times faster than building a key for each span. */
  private readonly lookupsByName = new Map<string, (FontFace & { font: Font })[]>();
  private ocrScale = { fontSize: 1, characterWidth: 1 };

  constructor(body: BodyStyle) {
    this.body = body;
  }

  /** OCR may scale each page differently, so its sizes count against the page's own text. */
  startPage({ lines }: PageText): void {
    if (!this.body.isOcr) return;
    const longLines = lines.filter((line) => line.text.length >= OCR_SCALE.minLineLength);
    const samples = longLines.length >= OCR_SCALE.minLineCount ? longLines : [];
    const sizes = samples.map((line) => line.fontSize);
    const fontSize = getQuantile(sizes, OCR_SCALE.quantile) ?? this.body.font.fontSize;
    const characterWidth = getQuantile(samples.map(getCharacterWidth), OCR_SCALE.quantile);
    this.ocrScale = { fontSize, characterWidth: characterWidth ?? fontSize / 2 };
  }

  getFont(span: TextSpan): Font {
    const face = this.body.isOcr ? this.estimateOcrFace(span) : span;
    const { fontName, fontSize, isBold, isItalic, isMonospace, color } = face;
    const lookup = this.lookupsByName
      .get(fontName)
      ?.find(
        (other) => other.fontSize === fontSize && other.color === color && other.isBold === isBold,
      );
    if (lookup) return lookup.font;

    const key = this.getKey(face);
    const font = this.fontsByKey.get(key) ?? this.describeFace(face);
    this.fontsByKey.set(key, font);
    // A map or a chart can have a new size or colour in every label.
    if ((this.lookupsByName.get(fontName)?.length ?? 0) > MAX_LOOKUP_COUNT) {
      this.lookupsByName.delete(fontName);
    }
    appendToGroup(this.lookupsByName, fontName, {
      fontName,
      fontSize,
      isBold,
      isItalic,
      isMonospace,
      color,
      font,
    });
    return font;
  }

  /** Returns the font of the first word, which headings of one level share whatever follows it. */
  getLeadingFont(line: TextLine): Font {
    if (line.spans.length === 1 || this.body.isOcr) return this.getFont(line);
    const isText = ({ fontSize, isMonospace }: TextSpan): boolean =>
      !isMonospace &&
      Math.max(fontSize / line.fontSize, line.fontSize / fontSize) <= MAX_INITIAL_SIZE_RATIO;
    const wordSpan = line.spans.find((span) => isText(span) && WORD.test(span.text));
    return this.getFont(wordSpan ?? line.spans.find(isText) ?? line);
  }

  /** OCR guesses each word's typeface and weight, so only taller and wider letters count. */
  private estimateOcrFace(span: TextSpan): FontFace {
    const { font, tolerances } = this.body;
    const heightRatio = span.fontSize / this.ocrScale.fontSize;
    const widthRatio = getCharacterWidth(span) / this.ocrScale.characterWidth;
    if (heightRatio <= 1 + tolerances.fontSize || widthRatio <= SIZE_RATIOS.larger) return font;
    const { ocrLarge, ocrHuge } = SIZE_RATIOS;
    const sizeRatio = Math.min(heightRatio, widthRatio) < ocrHuge ? ocrLarge : ocrHuge;
    return { ...font, fontSize: font.fontSize * sizeRatio };
  }

  /** Large headings of one level may differ in colour by chapter, and in typeface by script. */
  private getKey({ fontName, fontSize, isBold, isItalic, color }: FontFace): string {
    const key = `${Math.round(fontSize * 2)} ${Number(isBold)} ${Number(isItalic)}`;
    if (fontSize >= SIZE_RATIOS.large * this.body.font.fontSize) return key;
    return `${key} ${color} ${this.body.fontNames.has(fontName) ? '' : fontName}`;
  }

  private describeFace(face: FontFace): Font {
    const { font: bodyFace, fontNames } = this.body;
    const sizeRatio = face.fontSize / bodyFace.fontSize;
    const isLarger = sizeRatio > SIZE_RATIOS.larger;
    const isBold = face.isBold && !bodyFace.isBold;
    const isCode = face.isMonospace && !bodyFace.isMonospace;
    const hasOtherFace = !fontNames.has(face.fontName) || face.color !== bodyFace.color;
    return {
      id: this.fontsByKey.size,
      sizeRatio,
      isBold,
      isItalic: face.isItalic && !bodyFace.isItalic,
      isCode,
      isLarger,
      isLarge: sizeRatio >= SIZE_RATIOS.large,
      isEmphasized: isLarger || isBold || (hasOtherFace && !isCode),
    };
  }
}

function getCharacterWidth({ left, right, text }: TextSpan): number {
  return (right - left) / text.length;
}
