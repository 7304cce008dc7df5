import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../../test/setup/createTemporaryDirectory';
import { SAMPLE_CATALOG_PATH } from '../../test/setup/sampleCatalogPath';

function runPreview(content: string) {
  const filePath = path.join(createTemporaryDirectory(), 'my sets #1.csv');
  fs.writeFileSync(filePath, content);
  const parameters = ['run', '-s', 'import:preview', '--', filePath, '--catalog', SAMPLE_CATALOG_PATH];
  return spawnSync('npm', parameters, { encoding: 'utf8' });
}

it('prints the counts and the rows as JSON', () => {
  expect(JSON.parse(runPreview('set_number,quantity\n10281,2\n9999991,1').stdout)).toMatchObject({
    ownedSetCount: 2,
    wishlistSetCount: 0,
    minifigCount: 0,
    skippedRowCount: 1,
    rows: [{ rowNumber: 2, setNum: '10281-1', copyCount: 2 }],
  });
});

it('exits with 1 and the message for a refused file', () => {
  const { status, stderr } = runPreview('Part,Color,Quantity\n3001,4,2');
  expect(status).toBe(1);
  expect(stderr).toMatch(/^This is a parts list/);
});
