import { createGrammar } from './grammar';
import { createEnglishTable } from './languages/en';
import { appendEndings, expandForms, mergeForms } from './lexicon/forms';

test('forms expand choices, options and nested groups', () => {
  expect(expandForms(['a(b|c[d])', 'e|f']).sort()).toEqual(['ab', 'ac', 'acd', 'e', 'f']);
});

test('endings attach to every alternative of a stem', () => {
  expect(expandForms(appendEndings({ 2: 'zwei|zwo' }, 'te')[2])).toEqual(['zweite', 'zwote']);
});

test('merged tables keep the forms of both', () => {
  expect(mergeForms({ 1: 'un' }, { 1: 'une', 2: 'deux' })).toEqual({
    1: ['un', 'une'],
    2: ['deux'],
  });
});

test.each([
  [{ 'a^2': '{a} (squared' }, /Unbalanced group/],
  [{ 'a^2': '{a}squared' }, /Invalid slot/],
  [{ 'a^2': '{a:word} squared' }, /Invalid slot/],
  [{ 'a*2': 'twice {a}' }, /not canonical/],
  [{ 'a×b': 'twice {a}' }, /does not fit/],
])('the faulty terms %j are reported', (terms, message) => {
  expect(() => createGrammar({ ...createEnglishTable('US'), terms }, false)).toThrow(message);
});
