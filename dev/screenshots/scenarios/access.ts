import type { ScenarioContext } from '../scenario';
import { fillField, slideToConfirm, waitForText } from '../scenarioSteps';

const KBOX_KEY_LABEL = 'GekkoScience KBox API key';

export async function unlockMiner(context: ScenarioContext) {
  const { capture, getDevice, pressControl, runPolls } = context;
  const { address, secret } = getDevice('kbox');
  await pressControl('Add manually');
  await fillField(context, 'IP address or host', address);
  await pressControl('Add miner');
  await waitForText(context, KBOX_KEY_LABEL);
  await pressControl('Add miner');
  await waitForText(context, 'Compact ASIC · 1');
  await runPolls(1);
  await capture('access-locked-fleet');
  await pressControl(/^KBox/);
  await capture('access-locked-miner');

  await pressControl('Unlock');
  await capture('access-credential');
  await fillField(context, KBOX_KEY_LABEL, 'not-the-key');
  await pressControl('Save');
  await runPolls(1);
  await capture('access-credential-refused');
  await fillField(context, KBOX_KEY_LABEL, secret ?? '');
  await pressControl('Save');
  await waitForText(context, /^Online/);
  await capture('access-unlocked');
}

export async function enterOneTimeCode(context: ScenarioContext) {
  const { capture, lan, pressControl } = context;
  const { address } = lan.addMiner('nerd-otp', { address: '192.168.1.44', hostname: 'den-qaxe' });
  await pressControl('Add manually');
  await fillField(context, 'IP address or host', address);
  await pressControl('Add miner');
  await pressControl(/^den-qaxe/);
  await pressControl('Control');
  await pressControl('Eco', 'radio');
  await slideToConfirm(context, /^Slide to apply/);
  const codeField = context.page.getByRole('textbox', { name: /code/i });
  await codeField.waitFor();
  await capture('access-one-time-code');
  await codeField.fill('000000');
  await codeField.press('Enter');
  await context.page
    .getByRole('dialog')
    .getByText(/refused|didn’t accept|wrong/i)
    .waitFor();
  await capture('access-one-time-code-refused');
}
