import {APPLIED_FIELDS, buildSummary, UNAPPROVED_FIELDS} from '../../testing/buildApplication';
import {filterApplications, sortApplications} from './applicationList';

const TODAY = '2027-03-15';
const getIds = applications => applications.map(({id}) => id);

test('what is due comes first and closed applications last', () => {
  const applications = [
    buildSummary({id: 'rejected', stage: 'rejected'}),
    buildSummary({id: 'followedUp', ...APPLIED_FIELDS, hasFollowedUp: true}),
    buildSummary({id: 'waiting', ...APPLIED_FIELDS, followUpDate: '2027-03-20'}),
    buildSummary({id: 'interviewing', stage: 'interviewing'}),
    buildSummary({id: 'review', ...UNAPPROVED_FIELDS}),
    buildSummary({id: 'dueToday', ...APPLIED_FIELDS}),
    buildSummary({id: 'overdue', ...APPLIED_FIELDS, followUpDate: '2027-03-10'}),
    buildSummary({id: 'deadline', deadline: '2027-03-16'}),
  ];

  expect(getIds(sortApplications(applications, TODAY))).toEqual(getIds(applications).reverse());
});

test.each(['loreal', "L'Oréal", '  brand   L’OREAL '])(
  'the search "%s" finds L’Oréal',
  searchText => {
    const applications = [
      buildSummary(),
      buildSummary({id: 'match', company: 'L’Oréal', title: 'Brand Intern'}),
    ];

    expect(
      getIds(filterApplications(applications, {filter: 'all', searchText, today: TODAY})),
    ).toEqual(['match']);
  },
);

test('the due filter omits future and completed follow-ups', () => {
  const applications = [
    buildSummary({id: 'due', ...APPLIED_FIELDS}),
    buildSummary({...APPLIED_FIELDS, hasFollowedUp: true}),
    buildSummary({...APPLIED_FIELDS, followUpDate: '2027-03-16'}),
  ];

  expect(getIds(filterApplications(applications, {filter: 'due', today: TODAY}))).toEqual(['due']);
});
