import { widgetCases } from '../../../test/support/widgetCases';
import { widgetFigures } from './widget';

test.each(widgetCases)('the widget’s figures: $name', ({ facts, now, zone, expected }) => {
  expect(widgetFigures(facts, now, zone)).toMatchObject(expected);
});
