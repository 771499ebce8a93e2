import { collapseWhitespace } from '@sobrou/domain/text';
import { Parser } from 'htmlparser2';

// htmlparser2's cost per tag is proportional to the depth, so both are bounded.
const MAX_DEPTH = 128;
const MAX_TAG_COUNT = 1_000_000;
// It also keeps a stack of these tags, which only an explicit end tag pops.
const FOREIGN_CONTEXT_TAGS = new Set(
  'svg math mi mo mn ms mtext annotation-xml foreignobject desc title'.split(' '),
);
const MAX_FOREIGN_CONTEXT_COUNT = 10_000;
const MAX_FIELD_LENGTH = 1000;
const HIDDEN_STYLE_PATTERN = /display: ?none/i;
const HIDDEN_CLASS_PATTERN = /(?:^|\s)(?:hidden|hide|d-none)(?:\s|$)/;
const NON_TEXT_TAGS = new Set(['script', 'style']);

export class MarkupLimitError extends Error {}

function assertTagCount(markup) {
  let tagCount = 0;
  for (let index = markup.indexOf('<'); index !== -1; index = markup.indexOf('<', index + 1)) {
    tagCount += 1;
    if (tagCount > MAX_TAG_COUNT) throw new MarkupLimitError(`markup has over ${MAX_TAG_COUNT} tags`);
  }
}

/** Binary search for the position in `elements` of the first one whose `index` is at least `minIndex`. */
function findLowerBound(elements, minIndex) {
  let low = 0;
  let high = elements.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (elements[middle].index < minIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * An HTML or XML document, indexed in one pass so that no query walks a subtree.
 *
 * A selector is one lower-case tag name, `.class` or `#id`. A scope is an element, or any
 * `{ index, endIndex }` pair of exclusive bounds in document order.
 */
export class MarkupIndex {
  /** The text outside scripts and styles, with whitespace collapsed and one space at each tag. */
  text = '';
  /** The source of each inline script. */
  scripts = [];
  root = { index: -1, endIndex: Infinity, depth: 0 };

  #elementsBySelector = new Map();
  #openElement = this.root;
  #elementCount = 0;
  #foreignContextCount = 0;
  #pendingText = '';

  /** @throws {MarkupLimitError} when `markup` has too many tags or is nested too deeply. */
  constructor(markup) {
    assertTagCount(markup);
    this.markup = markup;
    const handler = {
      onopentag: (name, attributes) => this.#openTag(name, attributes),
      onclosetag: () => this.#closeTag(),
      ontext: (text) => (this.#pendingText += text),
    };
    // `end()` is not called, because it would close the elements that a truncation left open.
    new Parser(handler, { recognizeSelfClosing: true, recognizeCDATA: true }).write(markup);
    this.hasUnclosedElements = this.#openElement !== this.root;
    // Text that runs into a truncation is kept out of `text`: `76` may be the start of `769,37`.
    if (!this.hasUnclosedElements) this.#flushText();
    this.unclosedText = NON_TEXT_TAGS.has(this.#openElement.name) ? '' : this.#pendingText;
  }

  find(selector, scope = this.root) {
    const elements = this.#elementsBySelector.get(selector) ?? [];
    const element = elements[findLowerBound(elements, scope.index + 1)];
    return element?.index < scope.endIndex ? element : undefined;
  }

  findAll(selector, scope = this.root) {
    const elements = this.#elementsBySelector.get(selector) ?? [];
    return elements.slice(
      findLowerBound(elements, scope.index + 1),
      findLowerBound(elements, scope.endIndex),
    );
  }

  /** Returns '' when `element` is undefined, unclosed or too long to be a field. */
  getText(element) {
    if (!element || element.textEnd - element.textStart > MAX_FIELD_LENGTH) return '';
    return this.text.slice(element.textStart, element.textEnd).trimEnd();
  }

  findText(selector, scope) {
    return this.getText(this.find(selector, scope));
  }

  findTexts(selector, scope) {
    return this.findAll(selector, scope).map((element) => this.getText(element));
  }

  /** Returns the `selector` elements in `scope` that contain no other one, so that none overlap. */
  findInnermost(selector, scope) {
    return this.findAll(selector, scope).filter((element) => !this.find(selector, element));
  }

  #openTag(qualifiedName, attributes) {
    this.#flushText();
    const parent = this.#openElement;
    if (parent.depth === MAX_DEPTH) throw new MarkupLimitError(`markup is over ${MAX_DEPTH} levels deep`);
    if (FOREIGN_CONTEXT_TAGS.has(qualifiedName) && ++this.#foreignContextCount > MAX_FOREIGN_CONTEXT_COUNT) {
      throw new MarkupLimitError(`markup has over ${MAX_FOREIGN_CONTEXT_COUNT} SVG or MathML contexts`);
    }
    const element = {
      name: qualifiedName.slice(qualifiedName.indexOf(':') + 1),
      attributes,
      parent,
      depth: parent.depth + 1,
      isHidden:
        parent.isHidden ||
        'hidden' in attributes ||
        HIDDEN_STYLE_PATTERN.test(attributes.style ?? '') ||
        HIDDEN_CLASS_PATTERN.test(attributes.class ?? ''),
      index: this.#elementCount++,
      endIndex: Infinity,
      textStart: this.text.length,
      textEnd: Infinity,
    };
    this.#openElement = element;
    this.#addToIndex(element.name, element);
    if (attributes.id) this.#addToIndex(`#${attributes.id.trim()}`, element);
    for (const className of attributes.class?.match(/\S+/g) ?? []) this.#addToIndex(`.${className}`, element);
  }

  #closeTag() {
    this.#flushText();
    this.#openElement.endIndex = this.#elementCount;
    this.#openElement.textEnd = this.text.length;
    this.#openElement = this.#openElement.parent;
  }

  #flushText() {
    const text = this.#pendingText.trim();
    this.#pendingText = '';
    if (text === '') return;
    if (!NON_TEXT_TAGS.has(this.#openElement.name)) this.text += `${collapseWhitespace(text)} `;
    else if (this.#openElement.name === 'script') this.scripts.push(text);
  }

  #addToIndex(selector, element) {
    const elements = this.#elementsBySelector.get(selector);
    if (!elements) this.#elementsBySelector.set(selector, [element]);
    else if (elements.at(-1) !== element) elements.push(element);
  }
}
