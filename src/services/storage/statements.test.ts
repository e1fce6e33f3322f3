import { encodeStatements } from './statements';

test('joins only consecutive operations of one type on one table', async () => {
  const statements = await encodeStatements([
    ['create', 'pools', { id: 'a', json: '1' }],
    ['create', 'pools', { id: 'b', json: "'); --" }],
    ['create', 'chemicals', { id: 'c', json: '3' }],
    ['update', 'chemicals', { id: 'd', json: '4' }],
    ['destroyPermanently', 'chemicals', 'e'],
    ['destroyPermanently', 'chemicals', 'f'],
  ]);
  expect(statements).toEqual([
    ['insert into "pools" ("id","json") values (?,?),(?,?)', ['a', '1', 'b', "'); --"]],
    ['insert into "chemicals" ("id","json") values (?,?)', ['c', '3']],
    ['replace into "chemicals" ("id","json") values (?,?)', ['d', '4']],
    ['delete from "chemicals" where "id" in (?,?)', ['e', 'f']],
  ]);
});

test('no statement exceeds the 999 parameters that SQLite allows before Android 12', async () => {
  const operations = new Array(500).fill(['create', 'pools', { id: 'a', json: '' }]);
  const statements = await encodeStatements(operations);
  expect(statements.map(([, parameters]) => parameters.length)).toEqual([998, 2]);
});
