const TOKEN_KEY = 'frontline.operatorToken';

const unlockForm = document.querySelector('#unlock');
const desk = document.querySelector('#desk');
const organizationForm = document.querySelector('#organization');
const requests = document.querySelector('#requests');
const moreButton = document.querySelector('#more');
const fields = organizationForm.elements;

function showError(part, message) {
  const alert = part.querySelector('[role=alert]');
  alert.textContent = message;
  alert.hidden = !message;
}

function askForToken(reason) {
  sessionStorage.removeItem(TOKEN_KEY);
  desk.hidden = true;
  unlockForm.hidden = false;
  showError(unlockForm, reason);
}

/** Returns the reply, or shows in `part` why there is none. */
async function callApi(part, path, body) {
  showError(part, '');
  try {
    const response = await fetch(path, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${sessionStorage.getItem(TOKEN_KEY)}`,
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(15_000),
    });
    const reply = await response.json();
    if (response.ok) return reply;
    if (response.status === 401)
      askForToken("That is not the operator's token.");
    else showError(part, reply.message);
  } catch {
    showError(part, 'The server could not be reached. Try again.');
  }
  return undefined;
}

let suggestedDomain = '';

/** Follows the admin's address until the operator types domains of their own. */
function suggestDomain() {
  if (fields.emailDomains.value !== suggestedDomain) return;
  suggestedDomain = fields.adminEmail.value.split('@')[1] ?? '';
  fields.emailDomains.value = suggestedDomain;
}

function clearForm() {
  organizationForm.reset();
  suggestedDomain = '';
}

function drawRequest({ orgName, email, contact, createdAt }) {
  const item = document.querySelector('#request').content.cloneNode(true);
  item.querySelector('h3').textContent = orgName;
  item.querySelector('p').textContent = `${email} · ${contact}`;
  item.querySelector('small').textContent = new Date(createdAt).toLocaleString(
    [],
    { dateStyle: 'medium', timeStyle: 'short' },
  );
  const button = item.querySelector('button');
  button.ariaLabel = `Set up ${orgName}`;
  button.addEventListener('click', () => {
    clearForm();
    fields.orgName.value = orgName;
    fields.adminEmail.value = email;
    suggestDomain();
    fields.orgName.focus();
  });
  return item;
}

let cursor = '';

async function loadRequests() {
  moreButton.hidden = true;
  const page = await callApi(
    requests,
    `/operator/access-requests?cursor=${cursor}`,
  );
  moreButton.textContent = page ? 'Show more' : 'Retry';
  moreButton.hidden = page?.nextCursor === null;
  if (!page) return;
  const list = requests.querySelector('ul');
  if (!cursor) list.replaceChildren();
  list.append(...page.items.map(drawRequest));
  document.querySelector('#no-requests').hidden = list.children.length > 0;
  cursor = page.nextCursor;
}

async function createOrganization() {
  const adminEmail = fields.adminEmail.value;
  const button = organizationForm.querySelector('button');
  const created = document.querySelector('#created');
  button.disabled = true;
  const organization = await callApi(
    organizationForm,
    '/operator/organizations',
    {
      name: fields.orgName.value,
      adminEmail,
      emailDomains: fields.emailDomains.value.match(/[^\s,;]+/g) ?? [],
      currency: fields.currency.value,
      hourlyCost: Number(fields.hourlyCost.value.replace(',', '.')),
    },
  );
  button.disabled = false;
  created.hidden = !organization;
  if (!organization) return;
  created.querySelector('h2').textContent = `${organization.name} is set up`;
  created.querySelector('p').textContent =
    `${adminEmail} is its admin and can sign in now. Codes go by mail; without a mail server they are in the data folder, under mail.`;
  created.focus();
  clearForm();
}

function openDesk(token) {
  sessionStorage.setItem(TOKEN_KEY, token);
  unlockForm.hidden = true;
  desk.hidden = false;
  cursor = '';
  void loadRequests();
}

function start() {
  const token =
    /^#token=(.+)/.exec(location.hash)?.[1] ??
    sessionStorage.getItem(TOKEN_KEY);
  // Keeps the token out of the address bar, and so out of bookmarks and screenshots.
  history.replaceState(null, '', location.pathname);
  if (token) openDesk(token);
  else askForToken('');
}

unlockForm.addEventListener('submit', (event) => {
  event.preventDefault();
  openDesk(unlockForm.elements.token.value.trim());
});
organizationForm.addEventListener('submit', (event) => {
  event.preventDefault();
  void createOrganization();
});
fields.adminEmail.addEventListener('input', suggestDomain);
moreButton.addEventListener('click', loadRequests);
addEventListener('hashchange', start);
start();
