import { type DivIcon, divIcon } from 'leaflet';

const TARGET_PX = 48;
/** From the middle of a drop to its tip. */
const DROP_TIP_PX = 20;
const compactNumber = new Intl.NumberFormat('en', { notation: 'compact' });

function span(className: string, background = ''): HTMLElement {
  const element = document.createElement('span');
  element.className = className;
  element.style.background = background;
  return element;
}

function button(label: string, content: HTMLElement): HTMLElement {
  const element = document.createElement('button');
  element.className = 'pin';
  element.setAttribute('aria-label', label);
  element.append(content);
  return element;
}

export const totalOf = (counts: Record<string, number>): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

/** A drop whose tip is on one exact point. */
export const dropIcon = (
  label: string,
  colour: string,
  className = '',
): DivIcon =>
  divIcon({
    html: button(label, span('drop', colour)),
    className,
    iconSize: [TARGET_PX, TARGET_PX],
    iconAnchor: [TARGET_PX / 2, TARGET_PX / 2 + DROP_TIP_PX],
  });

/** A count in a ring that is shared out among the colours. */
export function countIcon(
  label: string,
  counts: Record<string, number>,
): DivIcon {
  const total = totalOf(counts);
  let before = 0;
  const slices = Object.entries(counts)
    .sort()
    .map(([colour, count]) => `${colour} 0 ${(before += count) / total}turn`);
  const ring = span('ring', `conic-gradient(${slices.join()})`);
  ring.appendChild(span('count')).textContent = compactNumber.format(total);
  return divIcon({
    html: button(label, ring),
    className: '',
    iconSize: [TARGET_PX, TARGET_PX],
  });
}
