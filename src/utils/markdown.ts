import { MarkdownIt } from 'react-native-markdown-display';

interface InlineToken {
  type: string;
  content: string;
}

/** Emphasis only: a link or an image in the model's text could leak the question. */
export const markdownParser = MarkdownIt('zero').enable([
  'emphasis',
  'newline',
  'escape',
]);

/** Keeps the asterisks of a measurement such as 120*60*40. */
export function escapeMeasurements(text: string): string {
  return text.replace(/(\d)\*(?=\d)/g, '$1\\*');
}

export function toPlainText(markdown: string): string {
  const [{ children }]: { children: InlineToken[] }[] =
    markdownParser.parseInline(escapeMeasurements(markdown), {});
  return children
    .map(token => (token.type.endsWith('break') ? '\n' : token.content))
    .join('');
}
