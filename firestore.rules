rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // An owner writes through the functions, which take the user from the ID token. A direct write
    // would skip validation and the timeline, and could set a status, a role or a paid flag.
    match /users/{uid}/{document=**} {
      allow read: if request.auth != null && request.auth.uid == uid;
      allow write: if false;
    }
  }
}
