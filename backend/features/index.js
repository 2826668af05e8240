import attempts from './attempts/index.js';
import events from './events/index.js';
import media from './media/index.js';
import building from './building/index.js';
import auth from './auth/index.js';
import news from './news/index.js';
import meters from './meters/index.js';
import chat from './chat/index.js';
import requests from './requests/index.js';
import orders from './orders/index.js';
import bills from './bills/index.js';
import payments from './payments/index.js';
import checkout from './checkout/index.js';
import ownership from './ownership/index.js';
import ratings from './ratings/index.js';
import imports from './imports/index.js';
import status from './status/index.js';

export const FEATURES = {
  attempts,
  events,
  media,
  building,
  auth,
  news,
  meters,
  chat,
  requests,
  orders,
  bills,
  payments,
  checkout,
  ownership,
  ratings,
  imports,
  status,
};
