import {
  detailsToAsk,
  gearFormSchema,
  serviceFormSchema,
} from '../../../models/gear/gear-form';

const TODAY = '2027-01-07';

function refusedFields(schema, values) {
  return (
    schema.safeParse(values).error?.issues.map(issue => issue.path[0]) ?? []
  );
}

test.each([
  [{}, []],
  [{serviceIntervalMonths: 1, serviceIntervalDives: 1}, []],
  [{serviceIntervalMonths: 0}, ['serviceIntervalMonths']],
  [{serviceIntervalMonths: 1.5}, ['serviceIntervalMonths']],
  [{serviceIntervalDives: -1}, ['serviceIntervalDives']],
  [{purchasedOn: TODAY, lastServiceOn: TODAY}, []],
  [{purchasedOn: '2027-01-08'}, ['purchasedOn']],
  [{lastServiceOn: '2027-01-08'}, ['lastServiceOn']],
  [{category: 'other'}, ['model']],
  [{category: 'other', model: 'Reel'}, []],
])('gear with %j is refused in %j', (values, fields) => {
  expect(
    refusedFields(gearFormSchema(TODAY), {category: 'bcd', ...values}),
  ).toEqual(fields);
});

test.each([
  [TODAY, []],
  ['2027-01-08', ['date']],
])('a service on %s is refused in %j', (date, fields) => {
  const gearId = '00000000-0000-4000-8000-000000000002';
  expect(refusedFields(serviceFormSchema(TODAY), {gearId, date})).toEqual(
    fields,
  );
});

test('a detail that holds a value stays in the form when the category changes', () => {
  expect(detailsToAsk('regulator', {size: null})).toEqual(['serial']);
  expect(detailsToAsk('regulator', {thicknessMm: 0})).toEqual([
    'thicknessMm',
    'serial',
  ]);
});
