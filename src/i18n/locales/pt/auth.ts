export const auth = {
  email: {
    title: 'Boas-vindas à Nitida',
    instructions:
      'Escreve o teu e-mail de trabalho e enviamos-te um código de 6 dígitos.',
    label: 'E-mail',
    send: 'Enviar código',
    haveCode: 'Já tenho um código',
    sessionExpired:
      'Inicia sessão novamente. O trabalho por enviar continua neste telemóvel.',
  },
  code: {
    title: 'Vê o teu e-mail',
    instructions:
      'Enviámos um código para <email/>. É válido durante 10 minutos.',
    label: 'Código de 6 dígitos',
    signIn: 'Iniciar sessão',
    resend: 'Enviar novo código',
    resendIn: 'Novo código dentro de {{time}}',
    resent: 'Novo código enviado',
  },
  failures: {
    invalidEmail: 'Escreve o teu e-mail, por exemplo nome@example.com',
    accountNotFound: 'Conta não encontrada, contacta o teu coordenador',
    invalidCode: 'O código está errado ou expirou. Confirma-o ou pede um novo.',
    tooManyAttempts: 'Demasiados códigos errados. Pede um novo.',
    rateLimited: 'Demasiadas tentativas. Espera um pouco e tenta novamente.',
    mailNotSent:
      'Não conseguimos enviar o e-mail. Tenta novamente dentro de um minuto.',
    unreachable:
      'Não foi possível contactar o servidor. Verifica a tua ligação e tenta novamente.',
    serverError:
      'O servidor está com um problema. Tenta novamente dentro de um minuto.',
    notSaved:
      'O telemóvel não conseguiu guardar a sessão. Liberta espaço e tenta novamente.',
  },
};
