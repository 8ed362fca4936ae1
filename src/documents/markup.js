import {LAYOUTS} from './layouts';

const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};
// Matches a short lead-in such as "Languages:".
const LABEL_PATTERN = /^[^:]{2,32}:(?= )/;

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

function renderText(tag, className, text) {
  return text ? `<${tag} class="${className}">${escapeHtml(text)}</${tag}>` : '';
}

function renderLabelledLine(text) {
  const [label = ''] = text.match(LABEL_PATTERN) ?? [];
  return renderText('b', 'label', label) + escapeHtml(text.slice(label.length));
}

function renderBullets(lines, renderLine = escapeHtml) {
  const items = lines.map(line => `<li>${renderLine(line)}</li>`);
  return items.length > 0 ? `<ul>${items.join('')}</ul>` : '';
}

/** Renders `text` on the left and `detail`, a location or dates, on the right. */
function renderRow(className, text, detail) {
  const cells = renderText('span', className, text) + renderText('span', 'detail', detail);
  return cells ? `<div class="row">${cells}</div>` : '';
}

function renderSingleRole({organization, location}, {title, dates, lines}, isTitleFirst) {
  if (!organization || !title) {
    const detail = [location, dates].filter(Boolean).join(' | ');
    const className = isTitleFirst ? 'title' : 'organization';
    return renderRow(className, organization || title, detail) + renderBullets(lines);
  }
  const rows = [
    renderRow('organization', organization, location),
    renderRow('title', title, dates),
  ];
  return (isTitleFirst ? rows.reverse() : rows).join('') + renderBullets(lines);
}

function renderEntry(entry, isTitleFirst) {
  if (entry.roles.length === 1) {
    return `<div class="entry">${renderSingleRole(entry, entry.roles[0], isTitleFirst)}</div>`;
  }
  const roles = entry.roles.map(
    ({title, dates, lines}) => renderRow('title', title, dates) + renderBullets(lines),
  );
  const heading = renderRow('organization', entry.organization, entry.location);
  return `<div class="entry">${heading}${roles.join('')}</div>`;
}

function renderSection({kind, heading, entries, lines}, isTitleFirst) {
  const entryMarkup = entries.map(entry => renderEntry(entry, isTitleFirst)).join('');
  const lineMarkup =
    kind === 'summary'
      ? renderText('p', 'summary', lines.join(' '))
      : renderBullets(lines, renderLabelledLine);
  return `<section>${renderText('h2', 'heading', heading)}${entryMarkup}${lineMarkup}</section>`;
}

function renderLetter({date, company, salutation, paragraphs, closing, signature}) {
  const blocks = [date, company, salutation, ...paragraphs, closing];
  const body = blocks.map(text => renderText('p', 'paragraph', text)).join('');
  return `<div class="letter">${body}${renderText('p', 'signature', signature)}</div>`;
}

function renderHeader({fullName, contactItems}) {
  const contact = contactItems.map(item => renderText('span', 'contact-item', item)).join(' | ');
  return `<header>${renderText('h1', 'name', fullName)}<p class="contact">${contact}</p></header>`;
}

/** Returns the body markup for the result of `getDocumentContent`. All text is escaped. */
export function renderMarkup({kind, layout, header, sections, letter}) {
  const body =
    kind === 'letter'
      ? renderLetter(letter)
      : sections.map(section => renderSection(section, LAYOUTS[layout].isTitleFirst)).join('');
  return renderHeader(header) + body;
}
