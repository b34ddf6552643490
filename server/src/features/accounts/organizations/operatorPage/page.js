const TOKEN_KEY = 'frontline.operatorToken';
/** The id and fields of a new organization, until the server has answered. */
const UNANSWERED_KEY = 'frontline.unansweredOrganization';

const find = (selector) => document.querySelector(selector);
const unlockForm = find('#unlock');
const desk = find('#desk');
const form = find('#organization');
const fields = form.elements;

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

/** Gives `{ reply }`. Otherwise it shows why in `part`, and gives the `status` if there is one. */
async function callApi(part, method, path, body) {
  showError(part, '');
  try {
    const response = await fetch(`/operator/${path}`, {
      method,
      headers: {
        authorization: `Bearer ${sessionStorage.getItem(TOKEN_KEY)}`,
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(15_000),
    });
    const reply = await response.json();
    if (response.ok) return { reply };
    if (response.status === 401)
      askForToken("That is not the operator's token.");
    else showError(part, reply.message);
    return { status: response.status };
  } catch {
    showError(part, 'The server could not be reached. Try again.');
    return {};
  }
}

let suggestedDomain = '';
/** The organization that the form corrects, as it was listed. */
let correcting;

const readUnanswered = () => JSON.parse(sessionStorage.getItem(UNANSWERED_KEY));

/** Follows the admin's address until the operator types domains of their own. */
function suggestDomain() {
  if (correcting || fields.emailDomains.value !== suggestedDomain) return;
  suggestedDomain = fields.adminEmail.value.split('@')[1] ?? '';
  fields.emailDomains.value = suggestedDomain;
}

function showMode() {
  const isRetry = readUnanswered() !== null;
  form.querySelector('h2').textContent = correcting
    ? `Correct ${correcting.name}`
    : 'Set up an organization';
  find('#admin-label').textContent = correcting
    ? 'Name an admin (optional)'
    : "First admin's e-mail";
  find('#admin-hint').textContent = correcting?.admins.some(
    (admin) => admin.hasSignedIn,
  )
    ? 'This address becomes an admin beside the others.'
    : 'No admin has signed in, so this address replaces the invited one.';
  find('#admin-hint').hidden = !correcting;
  find('#unanswered').hidden = !isRetry;
  fields.adminEmail.required = !correcting;
  fields.save.textContent = correcting ? 'Save' : 'Create organization';
  fields.cancel.hidden = !correcting && !isRetry;
}

function fillForm({ name = '', emailDomains = [], ...others }) {
  form.reset();
  fields.orgName.value = name;
  fields.emailDomains.value = emailDomains.join(', ');
  for (const field of ['adminEmail', 'currency', 'hourlyCost'])
    if (field in others) fields[field].value = others[field];
  suggestedDomain = '';
  showError(form, '');
  showMode();
}

/** Leaves whatever the form was about. */
function startForm(values, organization) {
  sessionStorage.removeItem(UNANSWERED_KEY);
  correcting = organization;
  find('#created').hidden = true;
  fillForm(values);
  suggestDomain();
  fields.orgName.focus();
}

function drawItem(title, text, note, actions) {
  const item = find('#item').content.cloneNode(true);
  item.querySelector('h3').textContent = title;
  item.querySelector('p').textContent = text;
  item.querySelector('small').textContent = note;
  for (const [textContent, onclick] of Object.entries(actions))
    item.querySelector('.actions').append(
      Object.assign(document.createElement('button'), {
        className: 'secondary',
        ariaLabel: `${textContent} ${title}`,
        textContent,
        onclick,
      }),
    );
  return item;
}

function drawRequest({ id, orgName, email, contact, handled, createdAt }) {
  const date = new Date(createdAt).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const setUp = () => startForm({ name: orgName, adminEmail: email });
  async function dismiss() {
    if (!confirm(`Dismiss the request of ${orgName}?`)) return;
    const { reply } = await callApi(
      find('#requests'),
      'DELETE',
      `access-requests/${id}`,
    );
    if (reply) await loadRequests();
  }
  return drawItem(
    orgName,
    `${email} · ${contact}`,
    handled ? `${date} · Handled: this address can sign in` : date,
    { ...(!handled && { 'Set up': setUp }), Dismiss: dismiss },
  );
}

function describeAdmin({ email, hasSignedIn, invitationRefused }) {
  if (hasSignedIn) return `Admin: ${email}`;
  return `Admin: ${email} (${invitationRefused ? 'invitation refused by the mail server' : 'invited'})`;
}

function drawOrganization(organization) {
  const { name, emailDomains, admins } = organization;
  return drawItem(
    name,
    emailDomains.join(', '),
    admins.map(describeAdmin).join('\n'),
    {
      Correct: () => startForm(organization, organization),
    },
  );
}

/** Gives a function that shows the list's first page in `part`. */
function pagedList(part, path, draw) {
  const list = part.querySelector('ul');
  const more = part.querySelector('.more');
  return async function load(cursor = '') {
    more.hidden = true;
    const { reply: page } = await callApi(
      part,
      'GET',
      `${path}?cursor=${cursor}`,
    );
    more.textContent = page ? 'Show more' : 'Retry';
    more.hidden = page?.nextCursor === null;
    more.onclick = () => load(page?.nextCursor ?? cursor);
    if (!page) return;
    if (!cursor) list.replaceChildren();
    list.append(...page.items.map(draw));
    part.querySelector('.empty').hidden = list.children.length > 0;
  };
}

const loadRequests = pagedList(
  find('#requests'),
  'access-requests',
  drawRequest,
);
const loadOrganizations = pagedList(
  find('#organizations'),
  'organizations',
  drawOrganization,
);

/** Sends only the fields that differ from `seen`. */
async function correct(seen, typed) {
  const changed = Object.entries(typed).filter(
    ([name, value]) => String(value) !== String(seen[name]),
  );
  const { reply } = await callApi(form, 'PATCH', `organizations/${seen.id}`, {
    ...Object.fromEntries(changed),
    expected: seen,
  });
  return reply;
}

/** An earlier try may have been stored, so this one has the same id and then corrects it. */
async function create(typed) {
  const earlier = readUnanswered();
  const sent = { ...typed, id: earlier?.id ?? newId() };
  sessionStorage.setItem(UNANSWERED_KEY, JSON.stringify(sent));
  const { reply, status } = await callApi(form, 'POST', 'organizations', sent);
  if (status < 500 && !earlier) sessionStorage.removeItem(UNANSWERED_KEY);
  return reply && earlier ? correct(reply, typed) : reply;
}

/** `crypto.randomUUID` needs HTTPS, which a site on its own network may lack. */
function newId() {
  const digit = () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', digit);
}

async function save() {
  const typed = {
    name: fields.orgName.value,
    adminEmail: fields.adminEmail.value || undefined,
    emailDomains: fields.emailDomains.value.match(/[^\s,;]+/g) ?? [],
    currency: fields.currency.value,
    hourlyCost: Number(fields.hourlyCost.value.replace(',', '.')),
  };
  const outcome = correcting ? 'saved' : 'set up';
  const created = find('#created');
  created.hidden = fields.save.disabled = true;
  const organization = await (correcting
    ? correct(correcting, typed)
    : create(typed));
  fields.save.disabled = false;
  showMode();
  void loadRequests();
  void loadOrganizations();
  if (!organization) return;
  startForm({});
  created.hidden = false;
  created.querySelector('h2').textContent =
    `${organization.name} is ${outcome}`;
  created.querySelector('p').textContent = typed.adminEmail
    ? `${typed.adminEmail} is its admin and can sign in now. Codes go by mail; without a mail server they are in the data folder, under mail.`
    : `Anyone at ${organization.emailDomains.join(' or ')} can sign in.`;
  created.focus();
}

function openDesk(token) {
  sessionStorage.setItem(TOKEN_KEY, token);
  unlockForm.hidden = true;
  desk.hidden = false;
  void loadRequests();
  void loadOrganizations();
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
form.addEventListener('submit', (event) => {
  event.preventDefault();
  void save();
});
fields.adminEmail.addEventListener('input', suggestDomain);
fields.cancel.addEventListener('click', () => startForm({}));
addEventListener('hashchange', start);
fillForm(readUnanswered() ?? {});
start();
