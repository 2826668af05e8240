import building from '../building/sync';
import chat from '../chat/sync';
import meters from '../meters/sync';
import money from '../money/sync';
import news from '../news/sync';
import requests from '../requests/sync';

export const features = [building, news, meters, money, requests, chat];
