import {formatArpa} from './formatArpa';
import {interpolateModels} from './interpolateModels';
import {createPredictor, getVocabulary} from './ngramModel';
import {trainModel} from './trainModel';

const WORD_CLASSES = new Map([['{book}', ['ruth', 'jude']]]);

const train = (...sentences) =>
  trainModel(
    sentences.map((sentence) => sentence.split(' ')),
    WORD_CLASSES,
  );

const JOURNAL_MODEL = train('i read {book} today', 'i read it', 'ruth went home');
const GENERAL_MODEL = train('i read the news', 'the news is good', 'i went home');
const MIXTURE = interpolateModels([
  {model: JOURNAL_MODEL, weight: 0.3},
  {model: GENERAL_MODEL, weight: 0.7},
]);

test.each([
  ['a trained model', JOURNAL_MODEL],
  ['a mixture', MIXTURE],
])('the probabilities of %s sum to 1 after every history', (_description, model) => {
  for (const history of [...model.keys(), 'unseen history']) {
    const probabilities = getVocabulary(model).map(createPredictor(model, history));
    expect(probabilities.reduce((sum, probability) => sum + probability)).toBeCloseTo(1, 5);
  }
});

test('every word of a class gets the contexts of its placeholder', () => {
  const predict = createPredictor(JOURNAL_MODEL, 'read jude');
  expect(predict('today')).toBeGreaterThan(2 * predict('home'));
});

test('a mixture holds the words of all its models', () => {
  expect(getVocabulary(MIXTURE)).toEqual(expect.arrayContaining(['jude', 'news']));
});

test('a mixture follows the only model that knows the history', () => {
  const journalProbability = createPredictor(JOURNAL_MODEL, 'read jude')('today');
  expect(createPredictor(MIXTURE, 'read jude')('today')).toBeCloseTo(journalProbability, 3);
});

test('the ARPA header counts the lines of each section', () => {
  const [header, ...sections] = [...formatArpa(MIXTURE)].join('').split('\n\n').slice(0, -1);
  const declaredCounts = header.match(/(?<==)\d+/g).map(Number);
  expect(sections.map((section) => section.split('\n').length - 1)).toEqual(declaredCounts);
});
