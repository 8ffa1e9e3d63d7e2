import {emailSchema} from '@routebook/domain';
import {z} from 'zod';
import {renewInvitationByEmail} from '../services/userService.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

runDatabaseCommand(z.object({email: emailSchema}), async (context, {email}) => {
  const {invitationCode} = await renewInvitationByEmail(context, email);
  console.log(`Invitation code for ${email}:`);
  console.log(invitationCode);
});
