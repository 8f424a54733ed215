import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { LANGUAGES, loadLanguage, useTranslation } from '@/i18n';
import { untilLoaded } from '@/platform/until-loaded.web';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';
import { HomeButton } from '@/ui/navigation/home-button';

import type { Rest, Screens } from './later-screen';

const PATIENCE_MS = 3000;

const loaded = createStore<{ rest?: Rest }>(() => ({}));
let loading: Promise<Rest> | undefined;

/** With every language, since Settings switches at once and a list can be read in another. */
async function fetchRest(): Promise<Rest> {
  const [rest] = await Promise.all([
    untilLoaded(() => import('./rest')),
    ...LANGUAGES.map(loadLanguage),
  ]);
  loaded.setState({ rest });
  return rest;
}

export function loadRest(): Promise<Rest> {
  return (loading ??= fetchRest());
}

export function laterScreen(name: keyof Screens): ComponentType<object> {
  return function Later(props) {
    return <LaterScreen name={name} props={props} />;
  };
}

export function LookAhead(): ReactElement | undefined {
  const { rest } = useStore(loaded);
  return rest && <rest.LookAhead />;
}

function LaterScreen({ name, props }: { name: keyof Screens; props: object }): ReactElement {
  const Screen = useStore(loaded).rest?.screens[name] as ComponentType<object> | undefined;
  return Screen ? <Screen {...props} /> : <StillLoading />;
}

function StillLoading(): ReactElement | null {
  const { t } = useTranslation();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;
  return (
    <ScrollScreen>
      <Notice icon={CloudOff} title={t('storage.late.title')} message={t('storage.late.message')}>
        <HomeButton kind="secondary" />
      </Notice>
    </ScrollScreen>
  );
}
