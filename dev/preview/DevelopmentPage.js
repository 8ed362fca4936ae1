import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import './panel.css';
import {
  BillingSection,
  DemoAccountSection,
  ModelPayloadSection,
  SampleLinksSection,
  SampleResumeSection,
  SignInCodeSection,
} from './panelSections';

const queryClient = new QueryClient();

export function DevelopmentPage() {
  const [isAppRunning, setIsAppRunning] = useState(true);

  return (
    <QueryClientProvider client={queryClient}>
      <main className="development-page">
        <div className="phone">
          {isAppRunning ? (
            <iframe title="Proofline" src="./" allow="clipboard-read; clipboard-write" />
          ) : null}
        </div>
        <aside className="panel">
          <header>
            <h1>Development panel</h1>
            <p>The real app and server, with local stand-ins for mail, sites, model and store.</p>
          </header>
          <SignInCodeSection />
          <DemoAccountSection setIsAppRunning={setIsAppRunning} />
          <SampleResumeSection />
          <SampleLinksSection />
          <BillingSection />
          <ModelPayloadSection />
        </aside>
      </main>
    </QueryClientProvider>
  );
}
