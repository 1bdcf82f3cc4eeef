import { buildVisit } from '../support/storedData';
import { createConnectionWithVisits } from '../support/visitRows';

let connection;
beforeEach(async () => {
  connection = await createConnectionWithVisits([buildVisit('a'), buildVisit('b')]);
  await connection.execAsync(
    "INSERT INTO photos VALUES ('p', 'a', 'p.jpg', 4, 3, 0), ('q', 'a', 'q.jpg', 4, 3, 1)"
  );
});

test.each([
  ['UPDATE stores SET prefecture_code = 0', 'CHECK'],
  ['UPDATE stores SET prefecture_code = 48', 'CHECK'],
  ["UPDATE stores SET status = 'moved'", 'CHECK'],
  ["UPDATE stores SET source_id = 'same'", 'UNIQUE'],
  ['UPDATE stores SET name = NULL', 'NOT NULL'],
  ["DELETE FROM stores WHERE id = 'toyama-park'", 'FOREIGN KEY'],
  ["UPDATE visits SET id = 'a'", 'UNIQUE'],
  ["UPDATE visits SET id = NULL WHERE id = 'b'", 'NOT NULL'],
  ["UPDATE visits SET store_id = 'missing'", 'FOREIGN KEY'],
  ["UPDATE visits SET visited_at = 'yesterday'", 'NOT NULL'],
  ['UPDATE visits SET rating = 0', 'CHECK'],
  ['UPDATE visits SET rating = 6', 'CHECK'],
  ['UPDATE visits SET rating = 4.5', 'cannot store REAL'],
  ["UPDATE visits SET source = 'import'", 'CHECK'],
  ["UPDATE photos SET visit_id = 'missing'", 'FOREIGN KEY'],
  ['UPDATE photos SET width = 0', 'CHECK'],
  ['UPDATE photos SET height = 0', 'CHECK'],
  ["UPDATE photos SET sort_order = -1 WHERE id = 'p'", 'CHECK'],
  ["UPDATE photos SET sort_order = 4 WHERE id = 'p'", 'CHECK'],
  ['UPDATE photos SET sort_order = 0', 'UNIQUE'],
  ["UPDATE catalog_sync SET status = 'done'", 'CHECK'],
  ['INSERT INTO catalog_sync (id) VALUES (2)', 'CHECK'],
  ["INSERT INTO visit_draft VALUES (2, '{}')", 'CHECK'],
])('%s fails with %s', async (sql, message) => {
  await expect(connection.runAsync(sql)).rejects.toThrow(message);
});

test('a comment is limited to 500 code points', async () => {
  const sql = 'UPDATE visits SET comment = ?';

  await connection.runAsync(sql, ['🌸'.repeat(500)]);
  await expect(connection.runAsync(sql, ['🌸'.repeat(501)])).rejects.toThrow('CHECK');
});

test('deleting a visit deletes its photo rows', async () => {
  await connection.runAsync("DELETE FROM visits WHERE id = 'a'");

  expect(await connection.getAllAsync('SELECT id FROM photos')).toEqual([]);
});
