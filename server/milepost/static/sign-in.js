/* eslint-env browser */

const parameters = new URLSearchParams(window.location.hash.slice(1));
const email = parameters.get('email');
const code = parameters.get('code');

if (email && /^\d{6}$/.test(code)) {
  const appUrl = `milepost://sign-in?email=${encodeURIComponent(
    email,
  )}&code=${code}`;
  document.getElementById('app-link').href = appUrl;
  document.getElementById('code').textContent = code;
  document.getElementById('complete-link').hidden = false;
  document.getElementById('incomplete-link').hidden = true;
}
