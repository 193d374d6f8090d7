import type {Page} from '@playwright/test';
import {en} from '../../../translation/resources/en';

/** A translation key, an unfilled placeholder, or a value that was never formatted. */
const RAW_TEXT = new RegExp(
  [
    `\\b(${Object.keys(en).join('|')})\\.(?!csv|pdf)[a-z]\\w+`,
    '\\{\\{|\\[object |\\b(undefined|NaN|Invalid Date)\\b',
  ].join('|'),
);

/** Describes each text on screen that is raw, cut off, past the side or broken inside a word. */
export function findTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(rawText => {
    const SLACK_PX = 1.5;

    function isShown(element: Element) {
      return element.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      });
    }

    function rangeOf(node: Text, start = 0, end = node.length) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    }

    function wordsOf(node: Text, word: RegExp) {
      return [...node.data.matchAll(word)].map(({0: letters, index}) => [
        ...rangeOf(node, index, index + letters.length).getClientRects(),
      ]);
    }

    function overflowOf(node: Text) {
      const words = wordsOf(node, /\S+/g).flat();
      let mayScrollDown = false;
      for (let box = node.parentElement; box; box = box.parentElement) {
        const {overflowX, overflowY} = getComputedStyle(box);
        const {left, right, bottom} = box.getBoundingClientRect();
        if (/auto|scroll/.test(overflowX)) {
          return null;
        }
        mayScrollDown ||= /auto|scroll/.test(overflowY);
        if (
          overflowX !== 'visible' &&
          words.some(
            word =>
              word.left < left - SLACK_PX || word.right > right + SLACK_PX,
          )
        ) {
          return 'cut off at the side';
        }
        if (
          overflowY !== 'visible' &&
          !mayScrollDown &&
          words.some(word => word.bottom - word.height / 4 > bottom)
        ) {
          return 'cut off below';
        }
      }
      return null;
    }

    function hasBrokenWord(node: Text) {
      return wordsOf(node, /(?<!\S)\p{L}+(?![\p{L}\p{N}@_\u00ad])/gu).some(
        pieces =>
          pieces.some(piece => piece.top > pieces[0].top + piece.height / 2),
      );
    }

    const faults = new Set<string>();
    for (const element of [...document.body.querySelectorAll('*')].filter(
      isShown,
    )) {
      const nodes = [...element.childNodes].filter(
        node => node instanceof Text,
      );
      const labels = ['aria-label', 'placeholder', 'alt'].map(
        name => element.getAttribute(name) ?? '',
      );
      for (const text of [...labels, ...nodes.map(node => node.data)]) {
        if (rawText.test(text)) {
          faults.add(`raw text: ${text}`);
        }
      }
      for (const node of nodes) {
        const fault =
          overflowOf(node) ?? (hasBrokenWord(node) && 'broken word');
        if (fault) {
          faults.add(`${fault}: ${node.data}`);
        }
      }
    }
    return [...faults];
  }, RAW_TEXT);
}
