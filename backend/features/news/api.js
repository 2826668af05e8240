export { addPastPosts } from './past-posts.js';
