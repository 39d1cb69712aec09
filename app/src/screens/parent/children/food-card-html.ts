import { SLOT_COUNT } from '@snackbox/core/records/box';
import type { ChildColor } from '@snackbox/core/records/child';
import escapeHtml from 'escape-html';
import { CHILD_SHADES } from '../../../pictures/child-colors';

export interface CardFood {
  readonly name: string;
  readonly note: string;
  /** A data URI, or undefined if this device does not have the picture yet. */
  readonly imageUri: string | undefined;
}

/** Every text is translated already, and is escaped here. */
interface FoodCard {
  readonly language: string;
  readonly title: string;
  readonly color: ChildColor;
  readonly avatarUri: string;
  readonly allergyNotice: string | undefined;
  readonly foods: readonly CardFood[];
  readonly boardTitle: string;
  readonly boardHint: string;
  readonly dateNotice: string;
}

// Tiles and slots are the same size, so that cut-out tiles fit the paper box. Notes stay outside
// the tiles for that reason. Three rows of foods and the box fit one A4 or Letter page.
const STYLE_SHEET = `
  @page { margin: 11mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    max-width: 186mm; margin: 0 auto; color: #2b2622; background: #fff;
    font: 10pt/1.25 ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  header {
    display: flex; flex-wrap: wrap; align-items: center; gap: 3mm 5mm;
    margin-bottom: 5mm; padding: 3.5mm; border-radius: 6mm; background: var(--tint);
  }
  header img {
    width: 20mm; height: 20mm; padding: 2.5mm;
    border: 1mm solid var(--main); border-radius: 50%; background: #fff;
  }
  hgroup { flex: 1 1 55mm; }
  h1, h2 { margin-bottom: 1mm; font-size: 21pt; line-height: 1.1; }
  header hgroup p { font-size: 8.5pt; }
  .allergies {
    padding: 3mm 4mm; border: 0.8mm solid; border-radius: 3.5mm;
    color: #a3271c; background: #fff; font-size: 13pt; font-weight: bold;
  }
  ul { display: grid; grid-template-columns: repeat(auto-fill, 29mm); gap: 2.3mm; list-style: none; }
  li { text-align: center; font-size: 8pt; line-height: 1.1; hyphens: auto; break-inside: avoid; }
  .tile, .slot { min-height: 29mm; border-radius: 4mm; }
  .tile {
    display: grid; grid-template-rows: 19mm 1fr; place-items: center;
    padding: 2mm 1mm 1mm; border: 0.25mm dashed #8a7f72;
  }
  .tile img { width: 18.5mm; height: 18.5mm; border-radius: 2mm; }
  .tile b { grid-row: 2; font-weight: 500; }
  .note { margin-top: 0.8mm; color: #675d53; font-style: italic; }
  .board {
    display: flex; flex-wrap: wrap; align-items: center; gap: 5mm 9mm;
    padding-top: 6mm; break-inside: avoid;
  }
  .board p { color: #675d53; font-size: 12pt; }
  .handle {
    width: 32mm; height: 6mm; margin: 0 auto;
    border: 2.2mm solid var(--main); border-bottom: 0; border-radius: 6mm 6mm 0 0;
  }
  .board ul {
    grid-template-columns: repeat(3, 29mm);
    padding: 3.3mm; border-radius: 7mm; background: var(--main);
  }
  .slot { background: #fff; }
`;

function renderFood({ name, note, imageUri }: CardFood): string {
  const image = imageUri ? `<img alt="" src="${escapeHtml(imageUri)}">` : '';
  return `
    <li>
      <div class="tile">${image}<b>${escapeHtml(name)}</b></div>
      ${note === '' ? '' : `<p class="note">${escapeHtml(note)}</p>`}
    </li>`;
}

function renderHeader({ avatarUri, title, dateNotice, allergyNotice }: FoodCard): string {
  return `
    <header>
      <img alt="" src="${escapeHtml(avatarUri)}">
      <hgroup>
        <h1>${escapeHtml(title)}</h1>
        <p>${escapeHtml(dateNotice)}</p>
      </hgroup>
      ${allergyNotice ? `<p class="allergies">${escapeHtml(allergyNotice)}</p>` : ''}
    </header>`;
}

function renderBoard({ boardTitle, boardHint }: FoodCard): string {
  return `
    <section class="board">
      <div aria-hidden="true">
        <div class="handle"></div>
        <ul>${'<li class="slot"></li>'.repeat(SLOT_COUNT)}</ul>
      </div>
      <hgroup>
        <h2>${escapeHtml(boardTitle)}</h2>
        <p>${escapeHtml(boardHint)}</p>
      </hgroup>
    </section>`;
}

/** Returns a self-contained page with no scripts and no external resources. */
export function renderFoodCard(card: FoodCard): string {
  const { main, emptySlot } = CHILD_SHADES.light[card.color];
  return `<!doctype html>
    <html lang="${escapeHtml(card.language)}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width">
        <title>${escapeHtml(card.title)}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body style="--main: ${main}; --tint: ${emptySlot}">
        ${renderHeader(card)}
        <ul>${card.foods.map(renderFood).join('')}</ul>
        ${renderBoard(card)}
      </body>
    </html>`;
}
