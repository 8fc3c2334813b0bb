import { booksWith } from '../../../test/support/books';
import { aClient, aProject } from '../../../test/support/records';
import { readProjectList } from './projectList';

test('a sub-project is listed directly after its parent', async () => {
  const projects = [
    aProject({ id: 'parent', createdAt: 1 }),
    aProject({ id: 'other', createdAt: 2 }),
    aProject({ id: 'child', parentId: 'parent', createdAt: 3 }),
  ];
  const list = await readProjectList(await booksWith({ clients: [aClient()], projects }), '2027-01-07');

  expect(list.map(({ project }) => project.id)).toEqual(['other', 'parent', 'child']);
});
