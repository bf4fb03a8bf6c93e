import './config/zod';
import './index.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { trackUserActivity } from './api/userActivity';
import { App } from './App';
import { initializeI18n } from './locales/i18n';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no #root element');

initializeI18n();
trackUserActivity();
createRoot(rootElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
