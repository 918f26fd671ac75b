import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../../standIns/device';
import { Icon, type IconName } from '../Icon';
import markUrl from '../mark.svg';
import { PhoneFrame } from '../system/PhoneFrame';
import { BackOfficeTab } from './BackOfficeTab';
import { Guide } from './Guide';
import { InboxTab } from './InboxTab';
import { OnSiteTab } from './OnSiteTab';
import { PanelContext } from './PanelContext';
import { PhoneTab } from './PhoneTab';
import { useBackOffice } from './useBackOffice';

interface Tab {
  label: string;
  icon: IconName;
  Content: () => ReactElement;
}

const TABS: Tab[] = [
  { label: 'On site', icon: 'map-marker-outline', Content: OnSiteTab },
  { label: 'Phone', icon: 'cellphone', Content: PhoneTab },
  { label: 'Back office', icon: 'database-outline', Content: BackOfficeTab },
  { label: 'Inbox', icon: 'email-outline', Content: InboxTab },
];

export function PreviewPage({ device }: { device: Device }): ReactElement {
  const backOffice = useBackOffice();
  const colorScheme = useStore(device, state => state.colorScheme);
  const [activeTab, setActiveTab] = useState(TABS[0]!);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? '' : colorScheme;
  }, [colorScheme]);

  return (
    <PanelContext value={{ device, ...backOffice }}>
      <PhoneFrame device={device}>
        <button
          className="button narrow-only"
          onClick={() => setIsPanelOpen(true)}
        >
          <Icon name="tune-variant" /> Controls
        </button>
      </PhoneFrame>

      <aside
        className={isPanelOpen ? 'panel panel-open' : 'panel'}
        aria-label="Control panel"
      >
        <header className="panel-header">
          <img src={markUrl} alt="" />
          <div>
            <h1>Nitida preview</h1>
            <p>The real app and server, on a simulated phone</p>
          </div>
          <button
            className="button narrow-only"
            onClick={() => setIsPanelOpen(false)}
          >
            Back to app
          </button>
        </header>
        {backOffice.errorMessage && (
          <p className="panel-error" role="alert">
            {backOffice.errorMessage}
          </p>
        )}
        <Guide />
        <div className="tabs" role="tablist">
          {TABS.map(tab => (
            <button
              key={tab.label}
              role="tab"
              aria-selected={tab === activeTab}
              onClick={() => setActiveTab(tab)}
            >
              <Icon name={tab.icon} /> {tab.label}
            </button>
          ))}
        </div>
        <div
          key={activeTab.label}
          className="tab-panel"
          role="tabpanel"
          aria-label={activeTab.label}
          tabIndex={0}
        >
          <activeTab.Content />
        </div>
      </aside>
    </PanelContext>
  );
}
