// Runs between the two parts of the main script, so that the first screen's files follow with no pause.
try {
  const part = localStorage.getItem('session') ? 'home' : 'sign-in';
  document.head.append(document.getElementById(`shared-code:${part}`).content);
} catch {
  // The app itself deals with a browser that forbids storage.
}
