import { createBrowserServices } from '../src/adapters/browser/createBrowserServices';
import { mountApp } from '../web/mountApp';

mountApp(createBrowserServices());
