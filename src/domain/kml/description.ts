import { Parser } from 'htmlparser2';

const BLOCK_TAGS = 'p div h1 h2 h3 h4 h5 h6 li ul ol dl dt dd tr table hr pre blockquote center'.split(' ');
const CELL_TAGS = ['td', 'th'];
const HIDDEN_TAGS = ['script', 'style', 'title'];
const OTHER_TAGS = 'a b i u em strong small big sub sup span font img br html body iframe'.split(' ');

/** Plain text such as "bring <tripod>" has none of these, and is kept as written. */
const HTML_MARKUP = new RegExp(
  `</?(${[...BLOCK_TAGS, ...CELL_TAGS, ...HIDDEN_TAGS, ...OTHER_TAGS].join('|')})(\\s[^<>]*|/)?>|&#?\\w+;`,
  'i',
);

const convertHtmlToText = (html: string): string => {
  const lines: string[] = [];
  let line = '';
  let isHidden = false;
  let linkUrl = '';

  const endLine = (keepsEmptyLine: boolean): void => {
    const text = line.replace(/\s+/g, ' ').trim();
    if (text || (keepsEmptyLine && lines[lines.length - 1])) lines.push(text);
    line = '';
  };

  new Parser({
    onopentag: (tag, attributes) => {
      if (tag === 'br' || BLOCK_TAGS.includes(tag)) endLine(tag === 'br');
      else if (CELL_TAGS.includes(tag)) line += ' ';
      else if (HIDDEN_TAGS.includes(tag)) isHidden = true;
      else if (tag === 'a') linkUrl = attributes.href ?? '';
    },
    ontext: (text) => {
      if (!isHidden) line += text;
    },
    onclosetag: (tag) => {
      if (BLOCK_TAGS.includes(tag)) endLine(false);
      else if (HIDDEN_TAGS.includes(tag)) isHidden = false;
      else if (tag === 'a' && /^https?:/.test(linkUrl) && !line.endsWith(linkUrl)) line += ` (${linkUrl})`;
    },
  }).end(html);
  endLine(false);
  return lines.join('\n');
};

/** A KML description is either HTML or plain text. Links keep their address, and images are dropped. */
export const convertDescriptionToText = (description: string): string =>
  (HTML_MARKUP.test(description) ? convertHtmlToText(description) : description).trim();

export const escapeMarkup = (text: string): string =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Returns HTML that other apps display as `text`. */
export const convertTextToDescription = (text: string): string =>
  escapeMarkup(text).replace(/\r\n?|\n/g, '<br>');
