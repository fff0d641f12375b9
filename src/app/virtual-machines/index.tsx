export { VirtualMachinesScreen as default } from '@/features/virtual-machines/virtual-machines-screen';
