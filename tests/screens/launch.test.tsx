import { router } from 'expo-router';
import { createRecords } from '../support/records';
import { createPhone, launchApp, renderApp, screen } from '../support/renderApp';

test('the first launch uses the language of a Spanish device', async () => {
  await renderApp('/', { settings: null, locale: { languageCode: 'es', regionCode: 'MX' } });
  expect(screen.getByRole('button', { name: 'Entendido' })).toBeOnTheScreen();
});

test('choosing a language translates the disclaimer at once', async () => {
  const { user } = await renderApp('/', { settings: null });
  await user.choose('Español');
  expect(screen.getByText('Apoya su criterio')).toBeOnTheScreen();
});

test('a deep link does not skip the disclaimer', async () => {
  await renderApp('/calculator', { settings: null });
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('after the disclaimer is accepted, the next launch opens the calculator', async () => {
  const app = await renderApp('/', { settings: null });
  await app.user.press('I understand');
  await app.restart('/');
  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeOnTheScreen();
});

test("Android's back button has no screen below the one that the app opens on", async () => {
  await renderApp('/');
  expect(router.canGoBack()).toBe(false);
});

test('Settings reopens the disclaimer', async () => {
  const { user } = await renderApp('/settings');
  await user.press('Disclaimer');
  expect(screen.getByText('Supports your judgement')).toBeOnTheScreen();
});

test('the chosen appearance survives a restart', async () => {
  const app = await renderApp('/settings');
  await app.user.choose('Dark');
  await app.restart('/settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.each(['/unknown', '/patient/detail?patientId=missing', '/pregnancy/edit', '/key-dates'])(
  '%s shows the not-found screen, which leads to Patients',
  async (path) => {
    const { user } = await renderApp(path, {
      records: createRecords(),
      settings: { language: 'es' },
    });
    await user.press('Ir a Pacientes');
    expect(screen.getByRole('heading', { name: 'Pacientes' })).toBeOnTheScreen();
  },
);

test('a render error shows the translated error screen', async () => {
  const app = await launchApp(await createPhone({ settings: { language: 'es' } }), '/patients');
  app.services.generateId = () => {
    throw new Error('Simulated render error.');
  };
  await app.user.events.press(screen.getAllByRole('button', { name: 'Agregar paciente' })[0]);

  expect(screen.getByText('Algo salió mal')).toBeOnTheScreen();
  // React logs the error that the boundary caught.
  console.error.mockClear();
});
