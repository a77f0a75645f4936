import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { condenseParts } from './textDiff';
import { Text } from '../../../components';

const CHANGE_STYLES = {
  added: { tone: 'gain', className: 'bg-gain-tint underline' },
  removed: { tone: 'loss', className: 'bg-loss-tint line-through' }
};
const SIDE_STYLE = {
  tone: 'primary',
  weight: 'semibold',
  className: 'bg-primary-tint'
};

/** Draws `diffWords` parts. `side` ('added' or 'removed') shows one text with its own words marked. */
export const DiffText = ({ parts, side, isCondensed = false }) => {
  const { t } = useTranslation();
  const pieces = (isCondensed ? condenseParts(parts) : parts)
    .filter(({ kind }) => !side || kind === 'same' || kind === side)
    .map(({ kind, words }, index) => {
      const text = words.join('');
      const [space] = /^\s*/.exec(text);
      return {
        kind,
        space: index === 0 ? '' : space,
        text: text.slice(space.length)
      };
    });
  // A screen reader announces neither colour nor strikethrough.
  const spokenText = pieces
    .map(({ kind, text }) => t(`versions.spoken.${kind}`, { text }))
    .join(' ');

  return (
    <Text selectable aria-label={side ? undefined : spokenText}>
      {pieces.map(({ kind, space, text }, index) => (
        <Fragment key={index}>
          {space}
          {kind === 'same' ? (
            text
          ) : (
            <Text {...(side ? SIDE_STYLE : CHANGE_STYLES[kind])}>{text}</Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
};
