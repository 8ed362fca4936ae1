import {useMutation, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {useState} from 'react';
import {removePersistedCache} from '../../src/queries/persistence';
import {BILLING_OUTCOMES} from '../fakes/createFakeBilling';
import {STORAGE_KEYS} from '../fakes/storageKeys';
import {API_URL} from './apiUrl';
import {getSessionStorageItems} from './getSessionStorageItems';

const POLL_INTERVAL_MS = 1500;
const COPIED_LABEL_DURATION_MS = 1200;
const SHOWN_MODEL_REQUEST_COUNT = 3;

const http = axios.create({baseURL: API_URL});

function useDevData(path, {isPolled = false} = {}) {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await http.get(path)).data,
    retry: true,
    retryDelay: POLL_INTERVAL_MS,
    refetchInterval: isPolled && POLL_INTERVAL_MS,
  }).data;
}

function Section({title, children}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

function CopyButton({text, label}) {
  const [isCopied, setIsCopied] = useState(false);
  const copyText = async () => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
  };
  return (
    <button title={text} className={isCopied ? 'copied' : ''} disabled={!text} onClick={copyText}>
      {label}
    </button>
  );
}

export function SignInCodeSection() {
  const message = useDevData('/dev/code', {isPolled: true});
  return (
    <Section title="Latest sign-in code">
      {message ? (
        <div className="row">
          <strong className="code">{message.code}</strong>
          <p className="grow">{message.email}</p>
          <CopyButton text={message.code} label="Copy" />
        </div>
      ) : (
        <p>Enter any email address in the app. Its code appears here.</p>
      )}
    </Section>
  );
}

async function storeDemoSession() {
  const {token} = (await http.post('/dev/demo-account', {})).data;
  const account = (await http.get('/account', {headers: {Authorization: `Bearer ${token}`}})).data;
  await removePersistedCache();
  for (const [key, value] of Object.entries(
    getSessionStorageItems({token, accountId: account.id}),
  )) {
    localStorage.setItem(key, value);
  }
}

export function DemoAccountSection({setIsAppRunning}) {
  // The app is stopped meanwhile, so that it cannot write the previous account's cache back.
  const mutation = useMutation({
    mutationFn: storeDemoSession,
    onMutate: () => setIsAppRunning(false),
    onSettled: () => setIsAppRunning(true),
  });
  return (
    <Section title="Demo account">
      <div className="row">
        <p className="grow">
          {mutation.error?.message ?? 'Confirmed facts and applications at every stage.'}
        </p>
        <button className="filled" disabled={mutation.isPending} onClick={() => mutation.mutate()}>
          {mutation.isPending ? 'Creating…' : 'Sign in'}
        </button>
      </div>
    </Section>
  );
}

export function SampleResumeSection() {
  const resume = useDevData('/dev/sample-resume');
  return (
    <Section title="Sample resume">
      <div className="row">
        <CopyButton text={resume?.text} label="Copy as text" />
        <a href="./resume.docx" download>
          Download .docx
        </a>
        <a href="./resume.pdf" download>
          Download .pdf
        </a>
      </div>
    </Section>
  );
}

export function SampleLinksSection() {
  const links = useDevData('/dev/sample-links') ?? [];
  return (
    <Section title="Posting links (click to copy)">
      <div className="row">
        {links.map(({label, url}) => (
          <CopyButton key={url} text={url} label={label} />
        ))}
      </div>
    </Section>
  );
}

export function BillingSection() {
  const [outcome, setOutcome] = useState(
    () => localStorage.getItem(STORAGE_KEYS.billingOutcome) ?? 'success',
  );
  const selectOutcome = value => {
    localStorage.setItem(STORAGE_KEYS.billingOutcome, value);
    setOutcome(value);
  };
  const approvePendingPurchases = () =>
    window.frames[0].dispatchEvent(new Event('proofline:approve-purchases'));

  return (
    <Section title="Outcome of the next purchase">
      <div className="row">
        {BILLING_OUTCOMES.map(value => (
          <button
            key={value}
            aria-pressed={value === outcome}
            className={value === outcome ? 'filled' : ''}
            onClick={() => selectOutcome(value)}>
            {value}
          </button>
        ))}
        {outcome === 'pending' ? (
          <button onClick={approvePendingPurchases}>Approve pending purchases</button>
        ) : null}
      </div>
    </Section>
  );
}

export function ModelPayloadSection() {
  const requests = useDevData('/dev/model/requests', {isPolled: true}) ?? [];
  return (
    <Section title="Sent to the model">
      {requests.length > 0 ? (
        <details>
          <summary>Show the latest requests ({requests.length} in all)</summary>
          <pre>{JSON.stringify(requests.slice(-SHOWN_MODEL_REQUEST_COUNT), null, 2)}</pre>
        </details>
      ) : (
        <p>Start a draft to see the exact payload, after redaction.</p>
      )}
    </Section>
  );
}
