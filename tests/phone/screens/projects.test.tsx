import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newCompany, sql } from '../../support/company';
import { SITE } from '../../support/places';
import { projectDetail, saveProject, saveTask } from '../../support/projects';
import { build, hardware, install, reopen, see, setNetwork, tap, type } from '../support/app';

let company, worker, manager, project;
beforeEach(async () => {
  company = await newCompany();
  ({ worker, manager, project } = company);
});

const expectOnServer = (expected) =>
  waitFor(async () => expect(await projectDetail(manager, project)).toMatchObject(expected));

const keptFiles = () => [...hardware.files.keys()].filter((uri) => uri.startsWith('documents/'));

test.each([true, false])(
  'a tap on the map moves the site (Google Maps key: %s)',
  async (hasKey) => {
    build.hasGoogleMapsKey = hasKey;
    await install(manager);
    await tap('Projects', 'tab');
    await tap(/^Ruko Cibubur/);
    await tap('Edit project');
    await tap('Change the site');
    await see('Use my position');
    const map = screen.getAllByTestId('map').at(-1);
    await fireEvent(map, 'layout', { nativeEvent: { layout: { width: 360, height: 320 } } });

    // On the plain ground, 104 pixels above the middle is the northern rim.
    const rim = { latitude: SITE.lat + 0.00135, longitude: SITE.lng };
    const [ground] = map.queryAll(({ props }) => props.testID === 'ground');
    if (ground)
      await fireEvent(ground, 'responderRelease', {
        nativeEvent: { locationX: 180, locationY: 56 },
      });
    else
      await fireEvent.press(screen.getAllByText('Site radius 150 m').at(-1), {
        nativeEvent: { coordinate: rim },
      });
    await tap('Use this site');
    await tap('Save');
    await expectOnServer({
      site: { lat: expect.closeTo(rim.latitude, 4), lng: expect.closeTo(rim.longitude, 4) },
      team: [{ id: worker.id }],
    });
  },
);

test('a manager adds a project, then adds, edits and deletes a task', async () => {
  await install(manager);
  await tap('Projects', 'tab');
  await tap('Add project');
  await type('Project name', 'Klinik Depok');
  await tap('Save');
  await tap('Tasks', 'checkbox');
  await tap('Add task');
  await type('Title', 'Cor lantai');
  await type('Weight', '0');
  await tap('Save');
  await see('Type a whole number from 1 to 1000.');
  await type('Weight', '3');
  await tap('Save');
  await tap(/^Cor lantai/);
  await tap('Edit task');
  await type('Title', 'Cor atap');
  await tap('Save');
  await see('Cor atap');
  await tap('Delete task');
  await tap('Yes, delete');
  await see('No tasks yet');
});

test('a status and a note with a photo survive a restart with no signal, then arrive once', async () => {
  const taskId = await saveTask(company, { p_assignee: worker.id });
  await install(worker);
  await reopen('tasks');
  await tap(/^Pasang bekisting/);
  await see('No notes yet');
  setNetwork('offline');
  await tap('Start task');
  await tap('Add note or photo');
  await tap('Save');
  await see('Write a note or add a photo.');
  await tap('Camera');
  await screen.findByLabelText('Photo 1');
  await tap('Save');
  await see('Waiting');
  const cache = () => hardware.storage.get(`cache/${worker.id}`);
  await waitFor(() => expect(cache()).toContain(taskId));

  await reopen(`tasks/${taskId}`);
  await see('In progress');
  await screen.findByLabelText('Photo 1');
  setNetwork('online');
  await expectOnServer({ tasks: [{ status: 'inProgress' }], photos: [{ by: { id: worker.id } }] });
  await waitFor(() => expect(keptFiles()).toEqual([]));
});

test('a refused report keeps its photo, is mended and sent again, and is deleted with its file', async () => {
  await install(worker);
  await reopen(`projects/${project.id}/report`);
  await type('Report', 'Hujan');
  await tap('Gallery');
  await screen.findByLabelText('Photo 1');
  await saveProject(manager, { p_id: project.id, p_team: [] });
  await tap('Save');
  await tap('1 unsent');
  await see(/You are not on this project/);

  await saveProject(manager, { p_id: project.id, p_team: [worker.id] });
  await tap('Edit');
  await type('Report', 'Hujan deras');
  await tap('Save and send');
  await expectOnServer({ reports: [{ text: 'Hujan deras', files: [{ kind: 'photo' }] }] });

  await reopen(`projects/${project.id}`);
  await tap('Reports', 'checkbox');
  await tap('Delete report');
  await tap('Yes, delete');
  await see('No reports yet');
  expect(
    await sql('select name from storage.objects where starts_with(name, $1)', company.id),
  ).toEqual([]);
});

test('a denied camera and a document over 10 MB are explained, and nothing is queued for them', async () => {
  await install(worker, { answer: 'denied', document: { name: 'RAB.xlsx', size: 11_000_000 } });
  await reopen(`projects/${project.id}`);
  await tap('Photos', 'checkbox');
  await tap('Camera');
  await see(/Allow Regu to use the camera/);
  await tap('Documents', 'checkbox');
  await tap('Add document');
  await see(/This file is over 10 MB/);
  expect(keptFiles()).toEqual([]);

  hardware.document.size = 4096;
  await tap('Add document');
  await expectOnServer({ documents: [{ name: 'RAB.xlsx', sizeBytes: 4096 }] });
});
