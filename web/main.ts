import { createBrowserServices } from '../src/adapters/browser/createBrowserServices';
import { mountApp } from './mountApp';

mountApp(createBrowserServices());
