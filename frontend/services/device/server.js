const address = process.env.EXPO_PUBLIC_SERVER_URL;

// With no address the app would only ever seem offline.
if (!/^https?:\/\/./i.test(address)) {
  throw new Error(
    'Build the app with EXPO_PUBLIC_SERVER_URL set to the server, such as https://dom.example.',
  );
}

export const SERVER_URL = address.replace(/\/+$/, '');
