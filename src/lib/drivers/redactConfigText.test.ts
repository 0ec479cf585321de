import { SECRET_MASK } from '../model/secret';
import { redactConfigText } from './redactConfigText';

/** Each secret is between « and ». */
const LINES_WITH_SECRETS = [
  'username admin password 5 «$5$KJ$abc/def»  role network-admin',
  'username ops password «Hunter2!» role network-operator',
  'username ops password «12345678»',
  'username ops privilege 15 secret 9 «$9$abc»',
  'username ops password 0 «not a short one»',
  'enable secret level 7 5 «$1$abc»',
  ' password 7 «0822455D0A16»',
  '+ neighbor 192.0.2.1 password «is secret»',
  'vtp password «Campus1»',
  'tacacs-server key 7 «"fewhg 123"»',
  'tacacs-server key «123»',
  'radius-server key «exchange»',
  'radius-server host 192.0.2.9 key 7 «"abc"» authentication accounting',
  ' key «123456»',
  ' key «two words»',
  '    key-string 7 «070C285F»',
  '  authentication md5 key-string «Hsrp1» timeout 30',
  '    authentication text «Hsrp1»',
  ' standby 1 authentication «Hsrp1»',
  'ntp authentication-key 1 md5 «swwX» 7',
  '  ip ospf message-digest-key 1 md5 3 «a667d47a»',
  '  ip ospf authentication-key 3 «a667d47a»',
  ' client 192.0.2.9 server-key 7 «0822»',
  '- snmp-server community «n0c» group network-operator',
  'no snmp-server community «n0c»',
  'snmp-server host 192.0.2.9 traps version 2c «n0c» udp-port 162',
  'snmp-server host 192.0.2.9 vrf Mgmt-vrf «n0c»',
  'snmp-server user ops network-admin auth md5 «0x1f» priv «0x2e» localizedkey',
  'snmp-server user ops NOC v3 auth sha «Auth1» priv aes 128 «Priv1»',
  'snmp-server user ops auth sha-256 «0x1f» priv aes-128 «0x2e» localizedV2key',
  'rmon event 1 log trap «public» description FATAL(1) owner PMON@FATAL',
  ' path scp://backup:«p@ss»@192.0.2.9/configs',
  '%PARSER-5-CFGLOG_LOGGEDCMD: User:ops  logged command:snmp-server community «n0c» RO',
  "Syntax error while parsing 'username ops password «Hunter2» role x'",
];

it.each(LINES_WITH_SECRETS)('masks %s', (line) => {
  expect(redactConfigText(line.replace(/[«»]/g, ''))).toBe(line.replace(/«.*?»/g, SECRET_MASK));
});

it('leaves masked text unchanged', () => {
  const maskedText = LINES_WITH_SECRETS.join('\r\n').replace(/«.*?»/g, SECRET_MASK);
  expect(redactConfigText(maskedText)).toBe(maskedText);
});

it.each([
  'no password strength-check',
  'service password-encryption',
  'key chain OSPF',
  '  key 1',
  'ssh key rsa 2048',
  'ntp server 192.0.2.1 key 1000 use-vrf management',
  'ntp trusted-key 1',
  'no ntp authentication-key 1',
  '  description key server for the secret lab',
  '  set community 65000:1',
  '    send-community extended',
  'snmp-server host 192.0.2.9 use-vrf management',
  'snmp-server host 192.0.2.9 traps version 3 priv ops',
  'aaa authentication login default group TACACS',
  'password is weak',
  'Password should contain characters from at least three classes',
])('keeps %s', (line) => {
  expect(redactConfigText(line)).toBe(line);
});
