from django.db import migrations

EVERYONE = ""
DELIVERER = "deliverer"
STAFF = "retailer_staff"

# (audience, English question, English answer, French question, French answer)
ENTRIES = [
    (
        DELIVERER,
        "Who can deliver with Cabas?",
        "Anyone aged 18 or over who has a car and a mobile number. You need no business status and no contract, and you deliver only when you want to.",
        "Qui peut livrer avec Cabas ?",
        "Toute personne de 18 ans ou plus qui a une voiture et un numéro de mobile. Aucun statut professionnel ni contrat n’est nécessaire, et vous livrez seulement quand vous le souhaitez.",
    ),
    (
        DELIVERER,
        "How do I book a delivery?",
        "Open a delivery from Home and tap Book. The first person to book gets it. You can hold up to 3 deliveries at a time, and booking closes 30 minutes before the end of the window.",
        "Comment réserver une livraison ?",
        "Ouvrez une livraison depuis l’accueil et touchez Réserver. La première personne qui réserve l’obtient. Vous pouvez avoir jusqu’à 3 livraisons à la fois, et les réservations ferment 30 minutes avant la fin du créneau.",
    ),
    (
        DELIVERER,
        "Can I cancel a booking?",
        "Yes, until you collect the order, and it never costs you money. If you cancel less than 2 hours before the window starts, it counts as a late cancellation on your dashboard.",
        "Puis-je annuler une réservation ?",
        "Oui, tant que vous n’avez pas retiré la commande, et cela ne vous coûte jamais d’argent. Si vous annulez moins de 2 heures avant le début du créneau, votre tableau de bord compte une annulation tardive.",
    ),
    (
        DELIVERER,
        "What do I do at the store?",
        "Show the QR code or the order number to the staff, who confirm the pickup. Once the order is marked ready, you can also confirm it yourself. A booking that is still not collected 30 minutes after the window expires.",
        "Que dois-je faire en magasin ?",
        "Montrez le QR code ou le numéro de commande au personnel, qui confirme le retrait. Dès que la commande est prête, vous pouvez aussi le confirmer vous-même. Sans retrait 30 minutes après le créneau, la réservation expire.",
    ),
    (
        DELIVERER,
        "Why can’t I see the full address?",
        "To protect the recipient, you see only the postal code and town until you collect the order. The address and phone number then stay visible until 24 hours after the delivery.",
        "Pourquoi l’adresse complète est-elle masquée ?",
        "Pour protéger le destinataire, seuls le code postal et la commune sont affichés avant le retrait. L’adresse et le téléphone restent ensuite visibles jusqu’à 24 heures après la livraison.",
    ),
    (
        DELIVERER,
        "What if the handover code doesn’t work?",
        "The recipient gets a 4-digit code by SMS. If they cannot find it, you can resend it twice. After 5 wrong codes the handover is locked and a chat with support opens: we can send the recipient a new code.",
        "Que faire si le code de remise ne fonctionne pas ?",
        "Le destinataire reçoit un code à 4 chiffres par SMS. S’il ne le retrouve pas, vous pouvez le renvoyer deux fois. Après 5 codes erronés, la remise est bloquée et une conversation avec l’assistance s’ouvre : nous pouvons envoyer un nouveau code au destinataire.",
    ),
    (
        DELIVERER,
        "What if the recipient is absent?",
        "Call them first. If nobody answers, tap Problem, report the absence and take the order back to the store. If they turn up before you have returned it, tell us in the chat: we can still complete the delivery and pay your tip.",
        "Que faire si le destinataire est absent ?",
        "Appelez-le d’abord. Sans réponse, touchez Problème, signalez l’absence et rapportez la commande au magasin. S’il arrive avant que vous l’ayez rapportée, écrivez-nous : nous pouvons encore valider la livraison et verser votre pourboire.",
    ),
    (
        DELIVERER,
        "What if the goods are damaged?",
        "Tap Problem, report the damage and send us a photo in the chat. The delivery stays yours while we tell you what to do next.",
        "Que faire si des produits sont abîmés ?",
        "Touchez Problème, signalez les dégâts et envoyez-nous une photo dans la conversation. La livraison reste la vôtre pendant que nous vous indiquons la marche à suivre.",
    ),
    (
        DELIVERER,
        "What if the store is closed?",
        "Tap Problem and report that the store is closed. You can then release the booking, and it does not count as a late cancellation.",
        "Que faire si le magasin est fermé ?",
        "Touchez Problème et signalez que le magasin est fermé. Vous pouvez alors libérer la réservation, sans que cela compte comme une annulation tardive.",
    ),
    (
        DELIVERER,
        "When do I get my tip?",
        "As soon as you enter the right handover code, the whole tip is added to your wallet. Until then it shows as pending. The store sets the tip, and you see it before you book.",
        "Quand vais-je recevoir mon pourboire ?",
        "Dès que vous saisissez le bon code de remise, la totalité du pourboire est versée sur votre cagnotte. D’ici là, il apparaît en attente. Le magasin fixe le pourboire, et vous le voyez avant de réserver.",
    ),
    (
        DELIVERER,
        "How do I transfer money to my bank?",
        "Add the IBAN of a SEPA account in your wallet, then withdraw any amount up to your balance, at any time. The transfer stays pending until the bank confirms it. If the bank refuses it, the money goes back to your wallet.",
        "Comment virer mon argent sur mon compte bancaire ?",
        "Ajoutez l’IBAN d’un compte SEPA à votre cagnotte, puis demandez un virement du montant de votre choix, à tout moment, dans la limite de votre solde. Il reste en attente jusqu’à la confirmation de la banque. En cas de refus, l’argent revient sur votre cagnotte.",
    ),
    (
        DELIVERER,
        "How do regular routes work?",
        "Save up to 6 routes with their days and departure time. A delivery is on your route if it adds at most 5 km and 15 minutes, and you leave within 2 hours of its window. Distances and times are estimates.",
        "Comment fonctionnent les trajets réguliers ?",
        "Enregistrez jusqu’à 6 trajets avec leurs jours et leur heure de départ. Une livraison est sur votre trajet si elle ajoute au plus 5 km et 15 minutes, et si vous partez à 2 heures au plus de son créneau. Les distances et les durées sont des estimations.",
    ),
    (
        DELIVERER,
        "How does the referral bonus work?",
        "Share the code shown in My profile. Your friend enters it when signing up, and you each get €5 after their first delivery. The bonus is paid once per phone number.",
        "Comment fonctionne le parrainage ?",
        "Partagez le code affiché dans Mon profil. Votre proche le saisit à l’inscription, et vous recevez chacun 5 € après sa première livraison. La prime est versée une seule fois par numéro de téléphone.",
    ),
    (
        DELIVERER,
        "Does Cabas track my location?",
        "Your position is used to find deliveries near you; you can enter a postal code instead. If you allow it, it is also shared while you carry an order, to estimate your arrival. The recipient never sees it, and it is deleted when the delivery ends.",
        "Cabas suit-il ma position ?",
        "Votre position sert à trouver des livraisons près de vous ; vous pouvez saisir un code postal à la place. Si vous l’autorisez, elle est aussi partagée pendant le transport d’une commande, pour estimer votre arrivée. Le destinataire ne la voit jamais, et elle est effacée à la fin de la livraison.",
    ),
    (
        DELIVERER,
        "Why is my account suspended?",
        "The reason is shown in the app. While suspended you cannot book, but you can finish a delivery that you have collected, withdraw your money and write to us.",
        "Pourquoi mon compte est-il suspendu ?",
        "Le motif est affiché dans l’application. Pendant la suspension, vous ne pouvez pas réserver, mais vous pouvez terminer une livraison déjà retirée, virer votre argent et nous écrire.",
    ),
    (
        DELIVERER,
        "How do I delete my account?",
        "Go to My profile, then Delete account. Finish or cancel your deliveries first, and withdraw your balance or it is lost. Your personal data is erased; we keep only the financial records that the law requires and a coded fingerprint of your phone number.",
        "Comment supprimer mon compte ?",
        "Ouvrez Mon profil, puis Supprimer le compte. Terminez ou annulez d’abord vos livraisons, et virez votre solde, sinon il sera perdu. Vos données personnelles sont effacées ; nous ne gardons que les pièces comptables exigées par la loi et une empreinte codée de votre numéro.",
    ),
    (
        STAFF,
        "How do I publish an order?",
        "Enter the order number, your customer’s mobile number and address, a window and a tip of €1 to €50. Your customer gets an SMS with a handover code and a tracking link. To publish many orders at once, import a CSV file.",
        "Comment publier une commande ?",
        "Saisissez le numéro de commande, le mobile et l’adresse de votre client, un créneau et un pourboire de 1 à 50 €. Votre client reçoit un SMS avec un code de remise et un lien de suivi. Pour publier plusieurs commandes à la fois, importez un fichier CSV.",
    ),
    (
        STAFF,
        "What if nobody books an order?",
        "We warn you if an order is still open 2 hours before its window. You can then raise the tip or move the window. If the window ends with no booking, the order expires and you can publish it again.",
        "Que faire si personne ne réserve une commande ?",
        "Nous vous prévenons si une commande n’est pas réservée 2 heures avant son créneau. Vous pouvez alors augmenter le pourboire ou décaler le créneau. Sans réservation à la fin du créneau, la commande expire et vous pouvez la republier.",
    ),
    (
        STAFF,
        "How do I hand an order to the deliverer?",
        "Mark the order ready once it is packed. When the deliverer arrives, scan the QR code on their phone. Without a camera, open the order and confirm the pickup there.",
        "Comment remettre une commande au livreur ?",
        "Marquez la commande comme prête une fois emballée. À l’arrivée du livreur, scannez le QR code sur son téléphone. Sans appareil photo, ouvrez la commande et confirmez-y le retrait.",
    ),
    (
        STAFF,
        "Can I change or cancel an order?",
        "You can edit an order until someone books it, and cancel it until you mark it ready. After that, write to us and we will cancel it for you.",
        "Puis-je modifier ou annuler une commande ?",
        "Vous pouvez modifier une commande tant qu’elle n’est pas réservée, et l’annuler tant qu’elle n’est pas marquée comme prête. Ensuite, écrivez-nous et nous l’annulerons pour vous.",
    ),
    (
        STAFF,
        "What happens when a delivery fails?",
        "The deliverer brings the order back. Confirm the return on the order, then publish it again with a new window if your customer still wants it.",
        "Que se passe-t-il si une livraison échoue ?",
        "Le livreur rapporte la commande. Confirmez le retour sur la commande, puis republiez-la avec un nouveau créneau si votre client le souhaite.",
    ),
    (
        STAFF,
        "Where can I see what the store owes?",
        "The monthly statement lists the tip of every delivered order, and you can export it as a CSV file. Cancelled, expired and failed orders are not charged.",
        "Où voir ce que doit le magasin ?",
        "Le relevé mensuel liste le pourboire de chaque commande livrée, et vous pouvez l’exporter en CSV. Les commandes annulées, expirées ou en échec ne sont pas facturées.",
    ),
    (
        EVERYONE,
        "Does the app work without a connection?",
        "You can still read the lists that you last loaded. Anything that changes an order or moves money needs a connection, and is never sent later without you.",
        "L’application fonctionne-t-elle sans connexion ?",
        "Vous pouvez consulter les dernières listes chargées. Tout ce qui modifie une commande ou déplace de l’argent nécessite une connexion, et n’est jamais envoyé plus tard à votre insu.",
    ),
    (
        EVERYONE,
        "Who can see my messages and photos?",
        "Only you and the support team. We remove the location and other hidden details from every photo that you send.",
        "Qui peut voir mes messages et mes photos ?",
        "Seulement vous et l’équipe d’assistance. Nous retirons la position et les autres données cachées de chaque photo envoyée.",
    ),
]


def create_faq_entries(apps, schema_editor):
    faq_entry_model = apps.get_model("support", "FaqEntry")
    faq_entry_model.objects.bulk_create(
        faq_entry_model(
            order=index * 10,
            audience=audience,
            question_en=question_en,
            answer_en=answer_en,
            question_fr=question_fr,
            answer_fr=answer_fr,
        )
        for index, (audience, question_en, answer_en, question_fr, answer_fr) in enumerate(
            ENTRIES, start=1
        )
    )


def delete_faq_entries(apps, schema_editor):
    apps.get_model("support", "FaqEntry").objects.all().delete()


class Migration(migrations.Migration):
    dependencies = [("support", "0001_initial")]

    operations = [migrations.RunPython(create_faq_entries, delete_faq_entries)]
