import {say} from '../../../domain/wording/say.js';

const MOST_LINES = 30;

/**
 * A card that stays until it is dismissed: {id, title, text}. `kind` names its
 * words, and `lines` list what it is about.
 */
export function warningOf(id, kind, {name, lines = [], count = lines.length}) {
  const values = {name: name ?? say('warning.someone'), count};
  const rest = lines.length - MOST_LINES;
  return {
    id,
    title: say(`warning.${kind}.title`, values),
    text: [
      say(`warning.${kind}.text`, values),
      ...lines.slice(0, MOST_LINES).map(line => `• ${line}`),
      ...(rest > 0 ? [say('warning.more', {count: rest})] : []),
    ].join('\n'),
  };
}
