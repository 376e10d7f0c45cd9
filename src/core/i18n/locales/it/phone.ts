import type { Translation } from '../../translation';

export const phone: Translation['phone'] = {
  location: {
    denied: 'GPS non consentito',
    off: 'Posizione disattivata',
    failed: 'Il GPS non risponde',
  },
  remedy: {
    denied:
      'Consenti la posizione esatta a questa app o a questo sito nelle impostazioni del dispositivo.',
    off: 'La posizione è disattivata su tutto il telefono. Attivala nelle impostazioni; su un iPhone, in Privacy e sicurezza.',
    failed:
      'Il telefono non è riuscito a calcolare la posizione. L’app continua a provare; spostati allo scoperto o segna un punto.',
  },
  server: {
    label: 'Server della tua tartufaia',
    hint: 'Scrivi il suo indirizzo, come azienda.example.org, o incolla il link dell’invito.',
    connect: 'Continua',
    current: 'Server: {{host}}',
    change: 'Usa un altro server',
    notAnAddress: 'Non è un indirizzo web.',
    notSecure: 'L’indirizzo deve iniziare con https://, così le tue posizioni viaggiano cifrate.',
    noAnswer:
      'Nessun server di Truffle Notebook ha risposto a {{host}}. Controlla l’indirizzo e il segnale.',
  },
  mailIsSlow: 'Il server non ha confermato l’email a {{email}}. Se arriva un codice, scrivilo qui.',
  invite: {
    title: 'Invito',
    show: 'Link e codice QR',
    scan: 'Inquadralo con la fotocamera dell’altro telefono. Vale una sola volta.',
    qrCode: 'Codice QR del link di invito',
    localOnly:
      'Questo indirizzo funziona solo su questo computer. Per altri telefoni, apri il quaderno al suo indirizzo pubblico.',
    copy: 'Copia link',
    copied: 'Link copiato',
    invited: 'Hai un invito a una tartufaia su {{host}}.',
    signInFirst: 'Accedi per accettare il tuo invito.',
    openApp: 'Apri nell’app installata',
    otherServer:
      'Questo invito è per {{host}}, ma hai effettuato l’accesso a {{current}}. Per accettarlo, esci. Ciò che non hai inviato resta su questo telefono finché non accedi di nuovo.',
    switch: 'Esci e continua',
    broken:
      'Questo link di invito è incompleto. Chiedilo di nuovo, o scrivi il suo codice in Accetta invito.',
  },
  storage: {
    resetTitle: 'Il telefono ha azzerato i dati dell’app',
    restored:
      'Ciò che non avevi inviato è stato ripreso da una copia di riserva. Il resto tornerà alla prossima sincronizzazione. Controlla le ultime voci.',
    partlyLost:
      'Anche la copia di riserva era danneggiata, quindi potrebbero mancare voci non inviate. Controlla le ultime voci dopo la prossima sincronizzazione.',
    mayBeCleared:
      'Questo browser può cancellare le voci non inviate, come fa Safari dopo 7 giorni di inattività. Una volta inviate, aggiungi il quaderno alla schermata Home dal menu del browser.',
  },
};
