import {IconTile} from '../IconTile/IconTile';

const TONES = ['primary', 'success', 'accent', 'warning'];

function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');
}

/** The same name has the same tone on every screen. */
function getTone(name) {
  const sum = [...name].reduce((total, char) => total + char.codePointAt(0), 0);
  return TONES[sum % TONES.length];
}

export function Avatar({name, size, tone = getTone(name)}) {
  return (
    <IconTile aria-hidden text={getInitials(name)} tone={tone} size={size} />
  );
}
