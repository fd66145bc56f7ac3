import {screen} from '@testing-library/react-native';
import type {RankingRow} from '../../src/services/boardService';
import {buildMember, buildProfile} from '../support/factories';
import {api, serveLeague} from '../support/fakeApi';
import {buildBoard} from '../support/networkingFactories';
import {launchSignedIn, pressControl} from '../support/renderApp';

const profile = buildProfile();
const dara = buildMember({name: 'Dara'});
const emile = buildMember({name: 'Émile'});

async function openBoard(rows: RankingRow[]) {
  serveLeague({profile});
  api.onGet('/board').reply(200, rows);
  await launchSignedIn(profile);
  await pressControl('League Board', 'tab');
}

test('the podium shows a tie as 1st, 1st, 3rd', async () => {
  await openBoard(
    buildBoard([
      [dara, 5],
      [emile, 5],
      [profile, 3],
    ]),
  );

  const rankTexts = screen.getAllByText(/^(1st|2nd|3rd)$/);

  expect(rankTexts.map(text => text.props.children)).toEqual([
    '1st',
    '1st',
    '3rd',
  ]);
});

test('fewer than three rows have no podium', async () => {
  await openBoard(buildBoard([[dara, 1]]));

  expect(screen.getByLabelText('Rank 1, Dara, 1 referral')).toBeVisible();
  expect(screen.queryByText('1st')).toBeNull();
});

test('my visible row is not pinned', async () => {
  await openBoard(buildBoard([[profile, 2]]));

  expect(screen.getByLabelText('Rank 1, You, 2 referrals')).toBeVisible();
  expect(screen.queryByLabelText(/^Your standing/)).toBeNull();
});

test('my row far down the list is pinned', async () => {
  const leaders = Array.from({length: 40}, () => buildMember());
  const counts = leaders.map((member): [typeof member, number] => [member, 9]);

  await openBoard(buildBoard([...counts, [profile, 2]]));

  expect(
    screen.getByLabelText('Your standing: Rank 41, You, 2 referrals'),
  ).toBeVisible();
});

test('with no count my pinned row has no rank', async () => {
  await openBoard(buildBoard([[dara, 1]]));

  expect(
    screen.getByLabelText('Your standing: Not ranked yet, You, 0 referrals'),
  ).toBeVisible();
});

test.each([
  ['an inactive member', buildMember({status: 'inactive'})],
  ['a nameless member', buildMember({name: ''})],
])('the row of %s opens nothing', async (_name, member) => {
  await openBoard(buildBoard([[member, 1]]));

  expect(screen.getByLabelText(/^Rank 1/)).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Rank 1/})).toBeNull();
});

test('the metric and the period select the board', async () => {
  serveLeague({profile});
  api.onGet('/board').reply(({params}) => {
    const isSelectedBoard =
      params.metric === 'rounds' && params.period === 'all';
    return [200, isSelectedBoard ? buildBoard([[dara, 30]]) : []];
  });
  await launchSignedIn(profile);
  await pressControl('League Board', 'tab');

  await pressControl('Rounds Played', 'tab');
  await pressControl('All time', 'radio');

  expect(screen.getByLabelText('Rank 1, Dara, 30 rounds')).toBeVisible();
});
