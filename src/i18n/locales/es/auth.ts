export const auth = {
  email: {
    title: 'Te damos la bienvenida a Nitida',
    instructions:
      'Escribe tu correo de trabajo y te enviaremos un código de 6 cifras.',
    label: 'Correo electrónico',
    send: 'Enviar código',
    haveCode: 'Ya tengo un código',
    sessionExpired:
      'Vuelve a iniciar sesión. El trabajo sin enviar sigue en este móvil.',
  },
  code: {
    title: 'Revisa tu correo',
    instructions:
      'Hemos enviado un código a <email/>. Es válido durante 10 minutos.',
    label: 'Código de 6 cifras',
    signIn: 'Iniciar sesión',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{time}}',
    resent: 'Nuevo código enviado',
  },
  failures: {
    invalidEmail: 'Escribe tu correo, por ejemplo nombre@example.com',
    accountNotFound: 'Cuenta no encontrada, contacta con tu coordinador',
    invalidCode: 'El código es incorrecto o ha caducado. Revísalo o pide otro.',
    tooManyAttempts: 'Demasiados códigos incorrectos. Pide otro.',
    rateLimited: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
    mailNotSent:
      'No hemos podido enviar el correo. Inténtalo de nuevo en un minuto.',
    unreachable:
      'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    serverError:
      'El servidor tiene un problema. Inténtalo de nuevo en un minuto.',
    notSaved:
      'Tu móvil no ha podido guardar la sesión. Libera espacio e inténtalo de nuevo.',
  },
};
