import chat from '../en/chat';
import common from '../en/common';
import home from '../en/home';
import meters from '../en/meters';
import money from '../en/money';
import news from '../en/news';
import photos from '../en/photos';
import profile from '../en/profile';
import push from '../en/push';
import requests from '../en/requests';
import signIn from '../en/signIn';

export default { chat, common, home, meters, money, news, photos, profile, push, requests, signIn };
