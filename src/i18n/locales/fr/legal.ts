import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  privacy: {
    title: 'Confidentialité',
    intro:
      'Vous pouvez explorer, télécharger et écouter sans compte. Cobbletale n’affiche aucune publicité et n’utilise aucun service externe de mesure d’audience.',
    sections: {
      linked: {
        title: 'Lié à vous',
        body: 'Avec un compte, notre serveur conserve votre e-mail, votre nom affiché, votre photo, votre langue, un identifiant de compte et les empreintes de votre mot de passe et de vos sessions. Il sait aussi quels avis, visites, fichiers envoyés, favoris, progression, signalements et demandes d’institution sont les vôtres.\n\nLes autres voient votre nom et votre photo à côté de vos publications, qui portent aussi votre identifiant de compte. Ils ne voient jamais votre e-mail : il sert uniquement à la connexion et à l’envoi des liens de vérification et de mot de passe et des décisions de modération. Si vous demandez un profil d’institution, les modérateurs voient le domaine de votre e-mail, la partie après le @.',
      },
      unlinked: {
        title: 'Non lié à vous',
        body: 'Les fichiers audio, les photos et leurs adresses web ne portent aucun identifiant d’utilisateur. La position, les données de l’appareil photo et les balises audio sont retirées à l’envoi.\n\nLes diagnostics sont de simples compteurs : visite commencée, étape écoutée, visite terminée. Les créateurs en voient les totaux. Un rapport de plantage contient le type d’erreur, des noms issus de notre code, la version de l’app et la plateforme ; il est conservé 90 jours. Aucun ne contient d’identifiant d’utilisateur ou d’appareil, de position ni de texte saisi. Vous pouvez les désactiver dans Compte.\n\nNotre serveur compte aussi les ouvertures de la page web de chaque étape. Il ne dépose aucun cookie et ne conserve rien sur le visiteur.',
      },
      location: {
        title: 'Votre position',
        body: 'L’arrivée à une étape est calculée sur votre téléphone. Pour afficher les visites proches, les recherches envoient votre position ou la zone de la carte à notre serveur, qui ne la conserve ni ne la journalise. Ses journaux ne contiennent ni e-mail ni adresse réseau ; pour limiter les abus, il en garde des empreintes environ une heure.\n\nLa carte est fournie par Google Maps, qui reçoit la zone affichée et des données techniques sur votre téléphone, selon les règles de confidentialité de Google.',
      },
      phone: {
        title: 'Sur votre téléphone',
        body: 'Téléchargements, brouillons, réglages, progression et envois en attente sont stockés sur ce téléphone. Sans compte, vos favoris et votre progression rejoignent le prochain compte connecté.',
      },
      deletion: {
        title: 'Effacer vos données',
        body: 'Supprimer le compte, dans Compte, efface aussitôt vos profil, photo, sessions, avis, favoris, progression et brouillons. Vous choisissez si vos visites sont supprimées, ou dépubliées et conservées sans votre nom. Les fichiers inutilisés quittent notre serveur après une semaine environ. Les copies téléchargées restent sur les téléphones des auditeurs.',
      },
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    intro:
      'Cobbletale est gratuit pour les auditeurs, les créateurs et les musées. En l’utilisant, vous acceptez ces conditions.',
    sections: {
      safety: {
        title: 'Marchez prudemment',
        body: 'Faites attention à la circulation, respectez les propriétés privées et suivez la signalisation avant les indications de l’app. Les visites sont l’œuvre de leurs créateurs et ne sont pas vérifiées avant publication : elles peuvent être inexactes ou dépassées.',
      },
      content: {
        title: 'Ce que vous publiez',
        body: 'Vos enregistrements, photos et textes restent les vôtres. En les publiant, vous autorisez Cobbletale à les stocker et à les afficher, et chacun à les écouter, les télécharger et en partager le lien. Vous pouvez les dépublier ou les supprimer à tout moment ; les copies déjà téléchargées restent lisibles.',
      },
      rules: {
        title: 'Règles de la communauté',
        body: 'Ne publiez que ce que vous avez créé ou avez le droit d’utiliser. Rien de trompeur, dangereux, haineux, injurieux ou explicite, et pas de spam. Donnez des avis sincères, jamais sur votre propre travail. Ne demandez un profil d’institution que si vous pouvez parler en son nom.',
      },
      moderation: {
        title: 'Modération',
        body: 'Toute personne connectée peut signaler une visite ou un avis. Un modérateur peut masquer ce qui enfreint les règles. L’auteur voit que son contenu est masqué et pourquoi ; seul un modérateur peut le rétablir. L’auteur d’une visite masquée peut la corriger et demander un réexamen.',
      },
    },
  },
  credits: {
    title: 'Crédits',
    intro: 'Cobbletale s’appuie sur le travail de ces projets.',
    sources: {
      googleMaps: 'La carte sur téléphone. Données cartographiques © Google et ses fournisseurs.',
      openStreetMap:
        'Les rues de l’aperçu dans le navigateur. © les contributeurs d’OpenStreetMap, licence ODbL.',
      geoNames:
        'Noms et positions des villes dans la recherche, indexés à partir de geonames.org. CC BY 4.0.',
      figtree: 'La police. © The Figtree Project Authors, licence SIL Open Font 1.1.',
      feather: 'Les icônes. © Cole Bemis, licence MIT.',
    },
  },
};
