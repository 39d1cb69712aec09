import { SLOT_COUNT } from '@snackbox/core/records/box';
import escapeHtml from 'escape-html';

export interface CardFood {
  readonly name: string;
  readonly note: string;
  /** A data URI, or undefined if this device does not have the picture yet. */
  readonly imageUri: string | undefined;
}

/** Every text is translated already, and is escaped here. */
export interface FoodCard {
  readonly language: string;
  readonly title: string;
  readonly avatarUri: string;
  readonly allergyNotice: string | undefined;
  readonly foods: readonly CardFood[];
  readonly boardTitle: string;
  readonly boardHint: string;
  readonly dateNotice: string;
}

// A tile and a slot are the same size, so that cut-out tiles fit the paper box. Fits A4 and Letter.
const STYLE_SHEET = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; }
  body { max-width: 186mm; margin: 0 auto; color: #2b2622; background: #fff; font: 10pt/1.25 system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 5mm; margin-bottom: 4mm; }
  header img { width: 20mm; height: 20mm; }
  h1, h2, p { margin: 0; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; }
  .quiet { color: #675d53; }
  .allergies { margin-bottom: 4mm; padding: 3mm 4mm; border: 0.8mm solid; border-radius: 3mm; color: #a3271c; font-size: 14pt; font-weight: bold; }
  ul { display: grid; grid-template-columns: repeat(auto-fill, 35mm); gap: 2.5mm; margin: 0; padding: 0; list-style: none; }
  li { min-height: 35mm; padding: 2mm 1mm; border: 0.3mm dashed #8a7f72; border-radius: 4mm; text-align: center; break-inside: avoid; }
  li img { width: 21mm; height: 21mm; border-radius: 3mm; }
  li .quiet { font-size: 8.5pt; }
  .board { display: flex; align-items: center; gap: 6mm; margin-top: 6mm; break-inside: avoid; }
  .board ul { flex: none; grid-template-columns: repeat(3, 35mm); padding: 3mm; border: 1.5mm solid #f2a65a; border-radius: 8mm; }
`;

function renderFood({ name, note, imageUri }: CardFood): string {
  const image = imageUri ? `<img alt="" src="${escapeHtml(imageUri)}">` : '';
  return `<li>${image}<p><b>${escapeHtml(name)}</b></p><p class="quiet">${escapeHtml(note)}</p></li>`;
}

/** Returns a self-contained page with no scripts and no external resources. */
export function renderFoodCard(card: FoodCard): string {
  const allergies = card.allergyNotice
    ? `<p class="allergies">${escapeHtml(card.allergyNotice)}</p>`
    : '';
  return `<!doctype html>
    <html lang="${escapeHtml(card.language)}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(card.title)}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <header>
          <img alt="" src="${escapeHtml(card.avatarUri)}">
          <div>
            <h1>${escapeHtml(card.title)}</h1>
            <p class="quiet">${escapeHtml(card.dateNotice)}</p>
          </div>
        </header>
        ${allergies}
        <ul>${card.foods.map(renderFood).join('')}</ul>
        <section class="board">
          <ul aria-hidden="true">${'<li></li>'.repeat(SLOT_COUNT)}</ul>
          <div>
            <h2>${escapeHtml(card.boardTitle)}</h2>
            <p class="quiet">${escapeHtml(card.boardHint)}</p>
          </div>
        </section>
      </body>
    </html>`;
}
