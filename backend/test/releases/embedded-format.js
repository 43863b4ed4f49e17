/** What has to match for PGlite to open a data folder. */
export async function embeddedFormat(driver) {
  const { rows } = await driver.query(`
    SELECT current_setting('server_version_num')::int / 10000 AS postgres,
      pg_control_version AS control, catalog_version_no AS catalog
    FROM pg_control_system()`);
  return rows[0];
}
