import { createRoot } from 'react-dom/client';
import { loadSystemFont } from '../load-assets';
import { parseOptions } from '../options';
import { PageMessage } from './PageMessage';
import { createPreview } from './preview';
import { PreviewPage } from './PreviewPage';
import './page.css';
import './phone.css';
import './picker.css';

export async function startPage(): Promise<void> {
  document.documentElement.dataset.role = 'page';
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  try {
    const options = parseOptions(window.location.search);
    document.documentElement.style.colorScheme = options.theme ?? 'light dark';
    await loadSystemFont();
    root.render(<PageMessage role="status" text={`Preparing the ${options.scenario} scenario…`} />);
    acquireScenarioLock(options.scenario, () =>
      root.render(
        <PageMessage role="alert" text="This scenario is open in another tab. Reload to use it here." />,
      ),
    );
    const preview = await createPreview(options);
    window.deviceHosts = Object.fromEntries(preview.devices.map((device) => [device.id, device]));
    root.render(<PreviewPage preview={preview} />);
  } catch (error) {
    root.render(<PageMessage role="alert" text={String(error)} />);
    throw error;
  }
}

/** Two tabs would overwrite each other's journal, so the newest tab takes the scenario over. */
function acquireScenarioLock(scenario: string, onLockLost: () => void): void {
  navigator.locks.request(scenario, { steal: true }, () => new Promise(() => {})).catch(onLockLost);
}
