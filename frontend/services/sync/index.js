import building from './building';
import chat from './chat';
import meters from './meters';
import money from './money';
import news from './news';
import requests from './requests';

export const features = [building, news, meters, money, requests, chat];
