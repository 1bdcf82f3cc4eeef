export async function getDraft(connection) {
  const row = await connection.getFirstAsync('SELECT json FROM visit_draft');
  return row && JSON.parse(row.json);
}

export function upsertDraft(connection, draft) {
  return connection.runAsync(
    'INSERT INTO visit_draft VALUES (1, ?) ON CONFLICT (id) DO UPDATE SET json = excluded.json',
    [JSON.stringify(draft)]
  );
}

export function deleteDraft(connection) {
  return connection.runAsync('DELETE FROM visit_draft');
}
