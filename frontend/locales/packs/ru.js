import chat from '../ru/chat';
import common from '../ru/common';
import home from '../ru/home';
import meters from '../ru/meters';
import money from '../ru/money';
import news from '../ru/news';
import photos from '../ru/photos';
import profile from '../ru/profile';
import push from '../ru/push';
import requests from '../ru/requests';
import signIn from '../ru/signIn';

export default { chat, common, home, meters, money, news, photos, profile, push, requests, signIn };
